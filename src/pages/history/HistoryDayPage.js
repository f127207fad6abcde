import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useHistory } from '../../hooks/useHistory';
import { formatDay, formatTime } from '../../localization/dateText';
import { describeAmount } from '../../localization/doseText';
import { capitalize } from '../../localization/words';
import { groupsOf } from '../../rules/lists';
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

  return (
    <Page title={capitalize(formatDay(date, today))}>
      {failed && <Notice text={t('unreadable')} />}
      {doses?.length === 0 && <Notice kind="info" text={t('emptyDay')} />}
      {groupsOf(doses ?? [], ({ time }) => time).map(group => (
        <Card key={group[0].time} icon="clock-outline" title={formatTime(group[0].time)}>
          {group.map(dose => (
            <CardSection key={dose.id}>
              <Summary title={medicines[dose.medicineId].name} lines={[describeAmount(dose)]} />
              <DoseStatus dose={dose} name={medicines[dose.medicineId].name} />
            </CardSection>
          ))}
        </Card>
      ))}
    </Page>
  );
};
