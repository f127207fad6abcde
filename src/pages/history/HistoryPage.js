import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useRouteRecord } from '../../hooks/useRouteRecord';
import { formatMonth } from '../../localization/dateText';
import { capitalize } from '../../localization/words';
import { addMonths, monthOf } from '../../rules/dates';
import { lastHistoryDate } from '../../rules/history';
import { selectMedicine } from '../../selectors/medicines';
import { selectToday } from '../../selectors/status';
import { Button, ButtonRow, Heading, Page, useAnnouncement } from '../../widgets';
import { MonthHistory } from './MonthHistory';

/** One medicine's history, or every medicine's when it is opened with no id. */
export const HistoryPage = () => {
  const { t } = useTranslation('history');
  const medicine = useRouteRecord(selectMedicine);
  const today = useSelector(selectToday);
  const [month, setMonth] = useState(monthOf(lastHistoryDate(medicine, today)));
  const monthName = capitalize(formatMonth(month));
  useAnnouncement(monthName);

  const monthButton = (label, icon, step) => (
    <Button
      repeats
      icon={icon}
      label={label}
      about={formatMonth(addMonths(month, step))}
      onPress={() => setMonth(addMonths(month, step))}
    />
  );

  return (
    <Page title={t('title')} subtitle={medicine?.name ?? t('allMedicines')}>
      <ButtonRow>
        {monthButton(t('previous'), 'chevron-left', -1)}
        {monthButton(t('next'), 'chevron-right', 1)}
      </ButtonRow>
      <Heading>{monthName}</Heading>
      <MonthHistory month={month} medicineId={medicine?.id} />
    </Page>
  );
};
