import { useFormikContext } from 'formik';
import { useSelector } from 'react-redux';

import { startDateAfterChoice } from '../../rules/medicineForm/formValues';
import { selectToday } from '../../selectors/status';

/** An `onChange` for the choices that decide whether days are counted from the first one. */
export const useFreshStart = () => {
  const { values, initialValues, setValues } = useFormikContext();
  const today = useSelector(selectToday);

  return (name, choice) => {
    const chosen = { ...values, [name]: choice };
    setValues({ ...chosen, startDate: startDateAfterChoice(chosen, initialValues, today) });
  };
};
