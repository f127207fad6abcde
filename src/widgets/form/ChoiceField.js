import PropTypes from 'prop-types';

import { optionsShape } from '../../shapes';
import { ChoiceGroup } from '../inputs/ChoiceGroup';
import { Field } from './Field';
import { useFormField } from './useFormField';

/** `onChange(name, choice)` is for a choice that sets other fields as well as its own. */
export const ChoiceField = ({
  name,
  label,
  hint = null,
  options,
  onChange = null,
  children = null,
}) => {
  const { value, setValue } = useFormField(name);
  const choose = choice => (onChange ? onChange(name, choice) : setValue(choice));

  return (
    <Field name={name} label={label} hint={hint}>
      <ChoiceGroup label={label} options={options} value={value} onChange={choose} />
      {children}
    </Field>
  );
};

ChoiceField.propTypes = {
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
  options: optionsShape.isRequired,
  onChange: PropTypes.func,
  children: PropTypes.node,
};
