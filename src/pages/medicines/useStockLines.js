import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { describeForecast, describeStock } from '../../localization/medicineText';
import { daysFrom } from '../../rules/days';
import { forecastStock } from '../../rules/stock';
import { selectMarkedDoses } from '../../selectors/doses';
import { selectToday } from '../../selectors/status';

/** How much is left and how long it lasts. Marking another medicine does not work it out again. */
export const useStockLines = medicine => {
  const today = useSelector(selectToday);
  const marked = useSelector(state => selectMarkedDoses(state, medicine.id), shallowEqual);

  return useMemo(() => {
    const forecast = forecastStock(medicine, daysFrom(marked), today);
    return [describeStock(medicine), describeForecast(forecast, today)];
  }, [marked, medicine, today]);
};
