import PropTypes from 'prop-types';

/** PropTypes that several components share. docs/data.md lists every field of each record. */

export const optionValueShape = PropTypes.oneOfType([PropTypes.string, PropTypes.number]);

export const optionsShape = PropTypes.arrayOf(
  PropTypes.shape({ value: optionValueShape.isRequired, label: PropTypes.string.isRequired })
);

export const medicineShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  strength: PropTypes.string,
  form: PropTypes.string.isRequired,
  remainingDoses: PropTypes.number,
  notes: PropTypes.string,
});

export const contactShape = PropTypes.shape({
  name: PropTypes.string.isRequired,
  phoneE164: PropTypes.string,
  hasWhatsApp: PropTypes.bool.isRequired,
});

export const daySummaryShape = PropTypes.shape({
  date: PropTypes.string.isRequired,
  status: PropTypes.string.isRequired,
  counts: PropTypes.objectOf(PropTypes.number).isRequired,
});

export const doseShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  medicineId: PropTypes.string.isRequired,
  date: PropTypes.string.isRequired,
  time: PropTypes.string.isRequired,
  status: PropTypes.string.isRequired,
});
