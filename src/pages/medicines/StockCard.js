import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '../../localization/amountText';
import { ROUTES } from '../../routes';
import { medicineShape } from '../../shapes';
import { Button, Card, CardSection, Summary } from '../../widgets';
import { useStockLines } from './useStockLines';

export const StockCard = ({ medicine }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'stock' });
  const navigation = useNavigation();
  const { id, lowStockAt, form } = medicine;
  const [stock, forecast] = useStockLines(medicine);
  const threshold =
    lowStockAt !== null && t('threshold', { amount: formatAmount(lowStockAt, form) });

  return (
    <Card icon="package-variant" title={t('title')}>
      <CardSection>
        <Summary title={stock ?? t('notCounted')} lines={[forecast, threshold]} />
        <Button
          label={t('adjust')}
          onPress={() => navigation.navigate(ROUTES.STOCK_FORM, { id })}
        />
      </CardSection>
    </Card>
  );
};

StockCard.propTypes = {
  medicine: medicineShape.isRequired,
};
