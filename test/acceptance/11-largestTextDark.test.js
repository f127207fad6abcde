/** Jest lays nothing out, so test/browser/everyScreen.spec.js checks the same page for clipping. */
import { screen } from '@testing-library/react-native';

import { MedicalCardActions } from '../../src/actions/MedicalCardActions';
import { ProfileActions } from '../../src/actions/ProfileActions';
import { darkColors } from '../../src/globalStyles';
import { pressEach, showHoy, text } from '../support/screens';

const CARD = { bloodType: 'A+', allergies: 'Penicilina', conditions: null, notes: null };

beforeEach(async () => {
  await showHoy({
    fontScale: 3.571,
    prepare: async ({ dispatch }) => {
      await dispatch(ProfileActions.update({ theme: 'dark', textScale: 200 }));
      await dispatch(MedicalCardActions.save(CARD));
    },
  });
  await pressEach('Más', 'Ficha médica');
});

it('draws the values at the largest size, in the dark palette', () => {
  expect(text('A positivo')).toHaveStyle({ fontSize: 60, color: darkColors.text });
});

it('lets every text wrap', () => {
  expect(screen.getAllByText(/./).filter(({ props }) => props.numberOfLines)).toEqual([]);
});
