import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { MedicineActions } from '../../actions/MedicineActions';
import { formatDay, formatDayAndTime, formatTime } from '../../localization/dateText';
import { describeAmount, describeStatus } from '../../localization/doseText';
import { formatMedicineName } from '../../localization/medicineText';
import { wallClockOf } from '../../rules/dates';
import { advancedDose, previewMedicine } from '../../rules/medicineChecks';
import { hasEnded } from '../../rules/schedules';
import { selectDays, selectLastTakenAt, selectMarkedToday } from '../../selectors/doses';
import { selectNamesake } from '../../selectors/medicines';
import { selectNow, selectToday } from '../../selectors/status';
import { newId } from '../../utilities/newId';
import { useAsk } from '../../widgets';

/** Saves the form, after the questions that guard against a doubled dose or silent alerts. */
export const useSaveMedicine = medicine => {
  const { t } = useTranslation('medicineForm');
  const { dispatch, getState } = useStore();
  const ask = useAsk();
  const now = useSelector(selectNow);
  const today = useSelector(selectToday);

  const confirm = (key, values) =>
    ask({
      title: t(`${key}.title`, values),
      paragraphs: [t(`${key}.message`, values)],
      answers: [{ label: t('saveAnyway') }],
    });

  const confirmName = ({ name }) => {
    const namesake = selectNamesake(getState(), { id: medicine?.id, name });
    if (!namesake || name === medicine?.name) return true;
    return confirm('namesake', { name: formatMedicineName(namesake) });
  };

  const confirmEnd = draft => {
    if (!hasEnded(draft, today) || draft.endDate === medicine?.endDate) return true;
    return confirm('alreadyEnded', { date: formatDay(draft.endDate, today) });
  };

  const addsTime = draft => draft.times.length > medicine.times.length;

  /** An added time is meant to come sooner, and has its own question. */
  const confirmAdvance = draft => {
    if (addsTime(draft)) return true;
    const lastTakenAt = selectLastTakenAt(getState(), medicine.id);
    const days = selectDays(getState());
    const after = previewMedicine(medicine, draft, { newId, now, days });
    const next = advancedDose({ before: medicine, after, days, now });
    if (!next || !lastTakenAt) return true;
    return confirm('advanced', {
      last: formatDayAndTime(wallClockOf(lastTakenAt), today),
      next: formatDayAndTime(next, today),
    });
  };

  const describeMarked = dose =>
    t('addedTime.marked', {
      time: formatTime(dose.time),
      amount: describeAmount(dose),
      status: describeStatus(dose),
    });

  /** Resolves to 'today' or 'tomorrow', or to null if the person goes back to the form. */
  const chooseStart = draft => {
    const marked = selectMarkedToday(getState(), medicine.id);
    if (marked.length === 0 || !addsTime(draft)) return 'today';
    return ask({
      title: t('addedTime.title'),
      paragraphs: [t('addedTime.message'), ...marked.map(describeMarked)],
      answers: ['today', 'tomorrow'].map(value => ({ label: t(`addedTime.${value}`), value })),
    });
  };

  return async (draft, { recounted }) => {
    if (!(await confirmName(draft)) || !(await confirmEnd(draft))) return false;
    if (!medicine) return dispatch(MedicineActions.add(draft));

    const start = await chooseStart(draft);
    const fromTomorrow = start === 'tomorrow';
    if (!start || !(await confirmAdvance(draft))) return false;
    return dispatch(MedicineActions.edit(medicine.id, draft, { recounted, fromTomorrow }));
  };
};
