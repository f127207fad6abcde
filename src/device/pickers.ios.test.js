import { fireEvent, render, screen } from '@testing-library/react-native';

import { pickers } from './pickers';

it('gives the local date that the wheel is turned to', () => {
  setTimeZone('America/Lima');
  const onChange = jest.fn();
  render(<pickers.Wheel mode="date" label="Día" value="2027-01-11" isDark onChange={onChange} />);

  const timestamp = new Date('2027-01-20T23:00').getTime();
  fireEvent(screen.getByLabelText('Día'), 'change', { nativeEvent: { timestamp } });

  expect(onChange).toHaveBeenCalledWith('2027-01-20');
});
