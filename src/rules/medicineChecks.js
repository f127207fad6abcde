import { HOUR, dateOf, instantOf } from './dates';
import { nextDoses } from './days';
import { createMedicine, editMedicine } from './medicines';

/** A smaller move, such as from 9:00 to 8:00, is not worth a question. */
const NOTABLE_ADVANCE = 6 * HOUR;

/** The medicine that a draft would become, as if it were not paused. */
export const previewMedicine = (saved, draft, options) => ({
  ...(saved ? editMedicine(saved, draft, options) : createMedicine(draft, options)),
  active: true,
});

/**
 * The next dose, if an edit brings it much closer: when 22:00 becomes 00:00, or a weekly tablet
 * moves to the day after it was taken.
 */
export const advancedDose = ({ before, after, days, now }) => {
  const [[planned], [next]] = [before, after].map(medicine =>
    nextDoses({ medicine, days, today: dateOf(now), now }, 1)
  );
  return planned && next && instantOf(planned) - instantOf(next) >= NOTABLE_ADVANCE ? next : null;
};
