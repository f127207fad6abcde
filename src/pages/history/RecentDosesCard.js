import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useHistory } from '../../hooks/useHistory';
import { formatDayAndTime } from '../../localization/dateText';
import { describeAmount } from '../../localization/doseText';
import { capitalize } from '../../localization/words';
import { ROUTES } from '../../routes';
import { addDays } from '../../rules/dates';
import { lastHistoryDate } from '../../rules/history';
import { selectToday } from '../../selectors/status';
import { medicineShape } from '../../shapes';
import { AppText, Button, Card, CardSection, Summary } from '../../widgets';
import { DoseStatus } from '../doses/DoseStatus';

const DAYS_READ = 31;
const DOSES_SHOWN = 3;

export const RecentDosesCard = ({ medicine }) => {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const to = lastHistoryDate(medicine, today);
  const { doses, failed } = useHistory({
    from: addDays(to, -DAYS_READ),
    to,
    medicineId: medicine.id,
  });
  const recent = doses?.slice(-DOSES_SHOWN).reverse();

  return (
    <Card icon="calendar-check" title={t('title')}>
      {recent?.map(dose => (
        <CardSection key={dose.id}>
          <Summary
            variant="strong"
            title={capitalize(formatDayAndTime(dose, today))}
            lines={[describeAmount(dose)]}
          />
          <DoseStatus dose={dose} name={medicine.name} />
        </CardSection>
      ))}
      <CardSection>
        {failed && <AppText tone="error">{t('unreadable')}</AppText>}
        {recent?.length === 0 && <AppText tone="soft">{t('noRecent')}</AppText>}
        <Button
          label={t('seeAll')}
          onPress={() => navigation.navigate(ROUTES.HISTORY, { id: medicine.id })}
        />
      </CardSection>
    </Card>
  );
};

RecentDosesCard.propTypes = {
  medicine: medicineShape.isRequired,
};
