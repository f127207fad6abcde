import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { HistoryActions } from '../actions/HistoryActions';
import { isInHistory } from '../rules/marking';
import { selectDays } from '../selectors/doses';
import { selectNow } from '../selectors/status';
import { useLoaded } from './useLoaded';

/** The marked and past doses between two dates, of one medicine or of all. */
export const useHistory = ({ from, to, medicineId }) => {
  const now = useSelector(selectNow);
  const read = useMemo(() => HistoryActions.read({ from, to }), [from, to]);
  const { value, failed } = useLoaded(read, useSelector(selectDays));
  const doses = value
    ?.filter(dose => !medicineId || dose.medicineId === medicineId)
    .filter(dose => isInHistory(dose, now));
  return { doses, failed };
};
