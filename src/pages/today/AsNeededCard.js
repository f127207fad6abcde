import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { selectAsNeededMedicines } from '../../selectors/medicines';
import { Card } from '../../widgets';
import { AsNeededRow } from './AsNeededRow';

export const AsNeededCard = () => {
  const { t } = useTranslation('medicines');
  const medicines = useSelector(selectAsNeededMedicines, shallowEqual);
  if (medicines.length === 0) return null;

  return (
    <Card icon="pill" title={t('frequency.asNeeded')}>
      {medicines.map(medicine => (
        <AsNeededRow key={medicine.id} medicine={medicine} />
      ))}
    </Card>
  );
};
