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

export const appointmentShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  date: PropTypes.string.isRequired,
  time: PropTypes.string,
  placeName: PropTypes.string,
  address: PropTypes.string,
  calendarEventId: PropTypes.string,
});

export const attachmentShape = PropTypes.shape({
  id: PropTypes.string.isRequired,
  file: PropTypes.string.isRequired,
  durationSec: PropTypes.number,
  transcript: PropTypes.string,
});

export const detailsShape = PropTypes.shape({
  notes: PropTypes.string,
  questions: PropTypes.arrayOf(PropTypes.shape({ text: PropTypes.string })).isRequired,
  attachments: PropTypes.arrayOf(attachmentShape).isRequired,
});

export const signalShape = PropTypes.shape({
  get: PropTypes.func.isRequired,
  subscribe: PropTypes.func.isRequired,
});
