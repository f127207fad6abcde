import PropTypes from 'prop-types';

export const Wheel = ({ mode, label, value, isDark, onChange }) => (
  <input
    className="picker"
    style={{ colorScheme: isDark ? 'dark' : 'light' }}
    type={mode}
    aria-label={label}
    defaultValue={value}
    required
    {...(mode === 'date' && { min: '1900-01-01', max: '2100-12-31' })}
    onChange={({ target }) => target.validity.valid && onChange(target.value)}
  />
);

Wheel.propTypes = {
  mode: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  isDark: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};
