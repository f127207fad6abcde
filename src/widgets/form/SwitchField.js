import PropTypes from 'prop-types';

import { SwitchRow } from '../inputs/SwitchRow';
import { useFormField } from './useFormField';

export const SwitchField = ({ name, label }) => {
  const { value, setValue } = useFormField(name);
  return <SwitchRow label={label} value={value} onChange={setValue} />;
};

SwitchField.propTypes = {
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
};
