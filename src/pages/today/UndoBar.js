import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { DoseActions } from '../../actions/DoseActions';
import { useDevice } from '../../context/DeviceContext';
import { describeWhen } from '../../localization/doseText';
import { selectMedicinesById } from '../../selectors/medicines';
import { selectLastMark, selectToday } from '../../selectors/status';
import { MessageBar } from '../../widgets';

const UNDO_TIME = 10_000;

/** Names the dose's time, so that marking tonight's by mistake is plain to see. */
export const UndoBar = () => {
  const { t } = useTranslation('today');
  const dispatch = useDispatch();
  const { clock } = useDevice();
  const today = useSelector(selectToday);
  const medicines = useSelector(selectMedicinesById);
  const lastMark = useSelector(selectLastMark);

  useEffect(() => {
    if (!lastMark) return undefined;
    const timeLeft = lastMark.at + UNDO_TIME - clock.now();
    const timer = setTimeout(() => dispatch(DoseActions.closeUndo()), timeLeft);
    return () => clearTimeout(timer);
  }, [clock, dispatch, lastMark]);

  if (!lastMark) return null;
  const [first] = lastMark.doses;
  const message = t(`marked.${lastMark.status}`, {
    count: lastMark.doses.length,
    name: medicines[first.medicineId].name,
    when: describeWhen(first, today),
  });

  return (
    <MessageBar
      message={message}
      actionLabel={t('undo')}
      onPress={() => dispatch(DoseActions.undo())}
    />
  );
};
