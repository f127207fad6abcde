import DateTimePicker from '@react-native-community/datetimepicker';
import PropTypes from 'prop-types';

import { fromPickerDate, toPickerDate } from './pickerValues';

const Wheel = ({ mode, label, value, isDark, onChange }) => (
  <DateTimePicker
    accessibilityLabel={label}
    mode={mode}
    display="spinner"
    locale="es-US"
    themeVariant={isDark ? 'dark' : 'light'}
    style={{ alignSelf: 'center' }}
    value={toPickerDate(mode, value)}
    onValueChange={(event, date) => onChange(fromPickerDate(mode, date))}
  />
);

Wheel.propTypes = {
  mode: PropTypes.oneOf(['date', 'time']).isRequired,
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  isDark: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};

/** es-US gives Spanish months and the twelve-hour clock that the app speaks in. */
export const pickers = { Wheel };
