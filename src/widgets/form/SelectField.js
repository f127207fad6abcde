import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useShowSheet } from '../../context/SheetContext';
import { optionsShape } from '../../shapes';
import { ValueBox } from '../inputs/ValueBox';
import { OptionSheet } from '../sheets/OptionSheet';
import { Field } from './Field';
import { useFormField } from './useFormField';

/** One choice from a list that is too long to show in the form. */
export const SelectField = ({ name, label, options }) => {
  const { t } = useTranslation();
  const { value, setValue, hasError } = useFormField(name);
  const showSheet = useShowSheet();
  const text = options.find(option => option.value === value)?.label ?? t('choose');

  const choose = async () =>
    setValue((await showSheet(OptionSheet, { title: label, options, value })) ?? value);

  return (
    <Field name={name} label={label}>
      <ValueBox label={label} text={text} icon="menu-down" hasError={hasError} onPress={choose} />
    </Field>
  );
};

SelectField.propTypes = {
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  options: optionsShape.isRequired,
};
