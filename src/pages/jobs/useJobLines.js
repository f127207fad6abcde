import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDay } from '../../localization/dateText';
import { formatMoney } from '../../localization/moneyText';
import { selectRegion } from '../../selectors/profile';
import { selectToday } from '../../selectors/status';

/** A job's date and cost, in words. */
export const useJobLines = ({ dueDate, cost, currency }) => {
  const { t } = useTranslation('jobs');
  const today = useSelector(selectToday);
  const region = useSelector(selectRegion);

  return [
    dueDate && t('dueOn', { date: formatDay(dueDate, today) }),
    cost !== null && formatMoney(cost, currency, region),
  ];
};
