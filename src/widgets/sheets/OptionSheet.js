import PropTypes from 'prop-types';

import { optionsShape } from '../../shapes';
import { ChoiceGroup } from '../inputs/ChoiceGroup';
import { Sheet } from './Sheet';

export const OptionSheet = ({ title, options, value = null, onClose }) => (
  <Sheet title={title} onClose={onClose}>
    <ChoiceGroup label={title} options={options} value={value} onChange={onClose} />
  </Sheet>
);

OptionSheet.propTypes = {
  title: PropTypes.string.isRequired,
  options: optionsShape.isRequired,
  value: PropTypes.string,
  onClose: PropTypes.func.isRequired,
};
