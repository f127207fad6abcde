import { shallowEqual, useSelector } from 'react-redux';

import { selectLowMedicines } from '../../selectors/medicines';
import { LowStockNotice } from './LowStockNotice';

export const LowStockNotices = () =>
  useSelector(selectLowMedicines, shallowEqual).map(medicine => (
    <LowStockNotice key={medicine.id} medicine={medicine} />
  ));
