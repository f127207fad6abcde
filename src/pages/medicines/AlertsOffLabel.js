import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { wantsAlerts } from '../../rules/doseAlerts';
import { selectAlertsAreOff } from '../../selectors/reminders';
import { selectToday } from '../../selectors/status';
import { medicineShape } from '../../shapes';
import { IconText } from '../../widgets';

/** Shows on a medicine whose reminders are saved but cannot ring. */
export const AlertsOffLabel = ({ medicine }) => {
  const { t } = useTranslation('alerts');
  const today = useSelector(selectToday);
  const alertsAreOff = useSelector(selectAlertsAreOff);
  if (!alertsAreOff || !wantsAlerts(medicine, today)) return null;

  return (
    <IconText icon="bell-off-outline" tone="error" variant="strong">
      {t('off')}
    </IconText>
  );
};

AlertsOffLabel.propTypes = {
  medicine: medicineShape.isRequired,
};
