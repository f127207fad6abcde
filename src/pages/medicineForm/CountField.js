import { useFormikContext } from 'formik';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { formatUnit } from '../../localization/amountText';
import { TextField } from '../../widgets';

/** A number in the medicine's unit. Its hint gives no example, which would suggest a dose. */
export const CountField = ({ hintKey = 'amountHint', ...fieldProps }) => {
  const { t } = useTranslation('medicineForm');
  const { values } = useFormikContext();
  const hint = t(hintKey, { units: formatUnit(values.form) });
  return <TextField kind="number" hint={hint} {...fieldProps} />;
};

CountField.propTypes = {
  hintKey: PropTypes.string,
};
