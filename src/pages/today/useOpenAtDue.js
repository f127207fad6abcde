import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { selectHoyHasNotices } from '../../selectors/reminders';
import { selectVisit } from '../../selectors/status';

/**
 * Each time the person comes to the app, Hoy opens at the doses that are due, so that the first
 * Tomada in sight is not this morning's. A notice at the top comes first.
 */
export const useOpenAtDue = (pageRef, dueRef) => {
  const visit = useSelector(selectVisit);
  const hasNotices = useSelector(selectHoyHasNotices);
  const scroll = useEffectEvent(() => pageRef.current.scrollTo(hasNotices ? null : dueRef.current));

  useEffect(() => {
    scroll();
  }, [visit]);
};
