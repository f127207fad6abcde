import { HOUR, dateOf, instantOf } from './dates';
import { nextDoses, planDay } from './days';
import { isPending } from './marking';
import { createMedicine, editMedicine } from './medicines';

/** A smaller move, such as from 9:00 to 8:00, is not worth a question. */
const NOTABLE_ADVANCE = 6 * HOUR;

/** The medicine that a draft would become, as if it were not paused. */
export const previewMedicine = (saved, draft, options) => ({
  ...(saved ? editMedicine(saved, draft, options) : createMedicine(draft, options)),
  active: true,
});

/** The first dose that Hoy would offer, even one whose time has passed today. */
const firstOffered = (medicine, days, now) => {
  const today = dateOf(now);
  return (
    planDay([medicine], today, days[today]).find(isPending) ??
    nextDoses({ medicine, days, today, now }, 1)[0]
  );
};

/** The next dose, if an edit brings it much closer, as when a weekly tablet moves to the next day. */
export const advancedDose = ({ before, after, days, now }) => {
  const planned = firstOffered({ ...before, active: true }, days, now);
  const next = firstOffered(after, days, now);
  return planned && next && instantOf(planned) - instantOf(next) >= NOTABLE_ADVANCE ? next : null;
};
