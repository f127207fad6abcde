import PropTypes from 'prop-types';

export const Action = ({ label, onClick }) => (
  <button type="button" onClick={onClick}>
    {label}
  </button>
);

Action.propTypes = {
  label: PropTypes.string.isRequired,
  onClick: PropTypes.func.isRequired,
};
