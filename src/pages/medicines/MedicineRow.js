import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { describeFrequency, describeStop } from '../../localization/medicineText';
import { ROUTES } from '../../routes';
import { selectToday } from '../../selectors/status';
import { medicineShape } from '../../shapes';
import { ListRow } from '../../widgets';
import { AlertsOffLabel } from './AlertsOffLabel';
import { useStockLines } from './useStockLines';

const Row = ({ medicine }) => {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const stockLines = useStockLines(medicine);
  const schedule = describeStop(medicine, today) ?? describeFrequency(medicine);

  return (
    <ListRow
      title={medicine.name}
      lines={[medicine.strength, schedule, ...(medicine.deletedAt ? [] : stockLines)]}
      onPress={() => navigation.navigate(ROUTES.MEDICINE, { id: medicine.id })}
    >
      <AlertsOffLabel medicine={medicine} />
    </ListRow>
  );
};

Row.propTypes = {
  medicine: medicineShape.isRequired,
};

export const MedicineRow = memo(Row);
