import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatMonth } from '../../localization/dateText';
import { formatMoney } from '../../localization/moneyText';
import { selectMonthTotals } from '../../selectors/jobs';
import { selectRegion } from '../../selectors/profile';
import { selectToday } from '../../selectors/status';
import { AppText, Card, CardSection, Summary } from '../../widgets';

export const MonthTotalCard = () => {
  const { t } = useTranslation('jobs');
  const today = useSelector(selectToday);
  const region = useSelector(selectRegion);
  const totals = useSelector(selectMonthTotals);

  return (
    <Card icon="cash-multiple" title={t('monthTotal', { month: formatMonth(today) })}>
      <CardSection>
        {totals.length === 0 && <AppText tone="soft">{t('noCosts')}</AppText>}
        {totals.map(({ currency, total, pending }) => (
          <Summary
            key={currency}
            title={formatMoney(total, currency, region)}
            lines={[
              pending > 0 && t('pendingPart', { amount: formatMoney(pending, currency, region) }),
            ]}
          />
        ))}
      </CardSection>
    </Card>
  );
};
