import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { AppointmentActions } from '../actions/AppointmentActions';
import { selectDetailsRevision } from '../selectors/status';
import { useLoaded } from './useLoaded';

export const useAppointmentDetails = id => {
  const read = useMemo(() => AppointmentActions.readDetails(id), [id]);
  const { value: details, failed } = useLoaded(read, useSelector(selectDetailsRevision));
  return { details, failed };
};
