import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useAppearance } from '../../context/AppearanceContext';
import { SPACE } from '../../globalStyles';
import { describeStatus, describeWhen } from '../../localization/doseText';
import { ROUTES } from '../../routes';
import { selectToday } from '../../selectors/status';
import { doseShape } from '../../shapes';
import { Button, IconText } from '../../widgets';
import { STATUS_LOOKS } from './statusLooks';

/** A dose's status, with "Corregir" on the right, away from where a second tap on Tomada lands. */
export const DoseStatus = ({ dose, name, text = null, canCorrect = true }) => {
  const { t } = useTranslation('doses');
  const navigation = useNavigation();
  const { scale } = useAppearance();
  const today = useSelector(selectToday);

  return (
    <View style={localStyles.row}>
      <View style={[localStyles.status, { flexBasis: 170 * scale }]}>
        <IconText variant="strong" {...STATUS_LOOKS[dose.status]}>
          {text ?? describeStatus(dose)}
        </IconText>
      </View>
      {canCorrect && (
        <Button
          label={t('correct')}
          about={t('about', { name, when: describeWhen(dose, today) })}
          onPress={() => navigation.navigate(ROUTES.CORRECTION, { dose, name })}
        />
      )}
    </View>
  );
};

const localStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.small,
  },
  status: { flexGrow: 1, maxWidth: '100%' },
});

DoseStatus.propTypes = {
  dose: doseShape.isRequired,
  name: PropTypes.string.isRequired,
  text: PropTypes.string,
  canCorrect: PropTypes.bool,
};
