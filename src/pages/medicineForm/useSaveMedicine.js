import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { MedicineActions } from '../../actions/MedicineActions';
import { formatTime } from '../../localization/dateText';
import { describeAmount, describeStatus } from '../../localization/doseText';
import { formatMedicineName } from '../../localization/medicineText';
import { selectMarkedToday } from '../../selectors/doses';
import { selectNamesake } from '../../selectors/medicines';
import { useAsk } from '../../widgets';

/** Saves the form after the two questions that guard against a doubled dose. */
export const useSaveMedicine = medicine => {
  const { t } = useTranslation('medicineForm');
  const { dispatch, getState } = useStore();
  const ask = useAsk();

  const confirmName = ({ name }) => {
    const namesake = selectNamesake(getState(), { id: medicine?.id, name });
    if (!namesake || name === medicine?.name) return true;
    return ask({
      title: t('namesake.title', { name: formatMedicineName(namesake) }),
      paragraphs: [t('namesake.message')],
      answers: [{ label: t('namesake.confirm') }],
    });
  };

  const describeMarked = dose =>
    t('addedTime.marked', {
      time: formatTime(dose.time),
      amount: describeAmount(dose),
      status: describeStatus(dose),
    });

  const chooseStart = ({ times }) => {
    const marked = selectMarkedToday(getState(), medicine.id);
    if (marked.length === 0 || times.length <= medicine.times.length) return {};
    return ask({
      title: t('addedTime.title'),
      paragraphs: [t('addedTime.message'), ...marked.map(describeMarked)],
      answers: [
        { label: t('addedTime.today'), value: { fromTomorrow: false } },
        { label: t('addedTime.tomorrow'), value: { fromTomorrow: true } },
      ],
    });
  };

  return async (draft, { recounted }) => {
    if (!(await confirmName(draft))) return false;
    if (!medicine) return dispatch(MedicineActions.add(draft));

    const start = await chooseStart(draft);
    if (!start) return false;
    return dispatch(MedicineActions.edit(medicine.id, draft, { ...start, recounted }));
  };
};
