import PropTypes from 'prop-types';

import { optionsShape } from '../../shapes';
import { ChoiceGroup } from '../inputs/ChoiceGroup';
import { Field } from './Field';
import { useFormField } from './useFormField';

export const ChoiceField = ({ name, label, hint = null, options, children = null }) => {
  const { value, setValue } = useFormField(name);

  return (
    <Field name={name} label={label} hint={hint}>
      <ChoiceGroup label={label} options={options} value={value} onChange={setValue} />
      {children}
    </Field>
  );
};

ChoiceField.propTypes = {
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
  options: optionsShape.isRequired,
  children: PropTypes.node,
};
