import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { formatDay, formatTime } from '../../localization/dateText';
import { ValueBox } from '../inputs/ValueBox';
import { usePicker } from '../sheets/usePicker';
import { ClearButton } from './ClearButton';
import { Field } from './Field';
import { useFormField } from './useFormField';

const MODES = {
  date: { icon: 'calendar-month', format: formatDay },
  time: { icon: 'clock-outline', format: formatTime },
};

/** A date or a time, from the phone's picker. `opensAt` is where an empty field's picker starts. */
export const PickerField = ({ name, label, mode, isOptional = false, opensAt = null }) => {
  const { t } = useTranslation();
  const { value, setValue, hasError } = useFormField(name);
  const pick = usePicker();
  const { icon, format } = MODES[mode];
  const text = value ? format(value) : t(`pick.${mode}`);

  const choose = async () =>
    setValue((await pick({ title: label, mode, value: value ?? opensAt })) ?? value);

  return (
    <Field name={name} label={label} hint={isOptional ? t('optional') : null}>
      <ValueBox label={label} text={text} icon={icon} hasError={hasError} onPress={choose} />
      {isOptional && value && <ClearButton about={label} onPress={() => setValue(null)} />}
    </Field>
  );
};

PickerField.propTypes = {
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  mode: PropTypes.oneOf(Object.keys(MODES)).isRequired,
  isOptional: PropTypes.bool,
  opensAt: PropTypes.string,
};
