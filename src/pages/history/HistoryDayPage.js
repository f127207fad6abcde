import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useHistory } from '../../hooks/useHistory';
import { formatDay, formatTime } from '../../localization/dateText';
import { describeAmount } from '../../localization/doseText';
import { capitalize } from '../../localization/words';
import { groupsOf, sortBy } from '../../rules/lists';
import { selectMedicinesById } from '../../selectors/medicines';
import { selectToday } from '../../selectors/status';
import { Card, CardSection, Notice, Page, Summary } from '../../widgets';
import { DoseStatus } from '../doses/DoseStatus';

export const HistoryDayPage = () => {
  const { t } = useTranslation('history');
  const { date, medicineId } = useRoute().params;
  const today = useSelector(selectToday);
  const medicines = useSelector(selectMedicinesById);
  const { doses, failed } = useHistory({ from: date, to: date, medicineId });
  const nameOf = dose => medicines[dose.medicineId].name;

  return (
    <Page title={capitalize(formatDay(date, today))}>
      {failed && <Notice text={t('unreadable')} />}
      {doses?.length === 0 && <Notice kind="info" text={t('emptyDay')} />}
      {groupsOf(doses ?? [], ({ time }) => time).map(group => (
        <Card key={group[0].time} icon="clock-outline" title={formatTime(group[0].time)}>
          {sortBy(group, nameOf).map(dose => (
            <CardSection key={dose.id}>
              <Summary title={nameOf(dose)} lines={[describeAmount(dose)]} />
              <DoseStatus dose={dose} name={nameOf(dose)} />
            </CardSection>
          ))}
        </Card>
      ))}
    </Page>
  );
};
