import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';

import { EmergencyNumberActions } from '../../actions/EmergencyNumberActions';
import { ROUTES } from '../../routes';
import { AppText, Button, ButtonRow, Card, CardSection, IconText } from '../../widgets';
import { CallNowButton } from './CallNowButton';

export const EmergencyNumberCard = ({ id, label, number, confirmed }) => {
  const { t } = useTranslation('sos');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const about = `${label}, ${number}`;
  // iOS may refuse a link to a number that has * or #.
  const mayNotDial = Platform.OS === 'ios' && /[*#]/.test(number);

  return (
    <Card icon="ambulance" title={label}>
      <CardSection>
        <AppText variant="title">{number}</AppText>
        <CallNowButton kind="sos" number={number} about={about} />
        {mayNotDial && <AppText tone="error">{t('dialByHand')}</AppText>}
        {confirmed ? (
          <IconText icon="check-circle" tone="success">
            {t('confirmed')}
          </IconText>
        ) : (
          <IconText icon="help-box" tone="info">
            {t('unconfirmed')}
          </IconText>
        )}
        <ButtonRow>
          {!confirmed && (
            <Button
              label={t('confirm')}
              about={about}
              onPress={() => dispatch(EmergencyNumberActions.confirm(id))}
            />
          )}
          <Button
            label={t('edit')}
            about={about}
            onPress={() => navigation.navigate(ROUTES.EMERGENCY_NUMBER_FORM, { id })}
          />
        </ButtonRow>
      </CardSection>
    </Card>
  );
};

EmergencyNumberCard.propTypes = {
  id: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  number: PropTypes.string.isRequired,
  confirmed: PropTypes.bool.isRequired,
};
