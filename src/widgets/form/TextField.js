import PropTypes from 'prop-types';

import { TextBox } from '../inputs/TextBox';
import { Field } from './Field';
import { useFormTools } from './FormContext';
import { useFormField } from './useFormField';

/** `next` names the field that the keyboard's return key goes to. */
export const TextField = ({
  name,
  label,
  hint = null,
  kind = 'sentence',
  next = null,
  ...inputProps
}) => {
  const { value = '', setValue, hasError } = useFormField(name);
  const { registerInput, focusInput } = useFormTools();
  const returnKey = kind !== 'notes' && {
    returnKeyType: next ? 'next' : 'done',
    submitBehavior: 'submit',
    onSubmitEditing: () => focusInput(next),
  };

  return (
    <Field name={name} label={label} hint={hint}>
      <TextBox
        ref={input => registerInput(name, input)}
        label={label}
        kind={kind}
        value={value}
        hasError={hasError}
        onChangeText={setValue}
        {...returnKey}
        {...inputProps}
      />
    </Field>
  );
};

TextField.propTypes = {
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
  kind: PropTypes.string,
  next: PropTypes.string,
};
