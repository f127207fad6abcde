import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDay } from '../../localization/dateText';
import { selectEndingMedicines } from '../../selectors/medicines';
import { selectToday } from '../../selectors/status';
import { Notice } from '../../widgets';

export const PlanEndNotices = () => {
  const { t } = useTranslation('today');
  const today = useSelector(selectToday);
  const medicines = useSelector(selectEndingMedicines);

  return medicines.map(({ id, name, endDate }) => (
    <Notice
      key={id}
      kind="info"
      text={t(endDate === today ? 'endsToday' : 'ended', { name, date: formatDay(endDate, today) })}
    />
  ));
};
