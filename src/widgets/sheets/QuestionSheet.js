import PropTypes from 'prop-types';

import { Button } from '../Button';
import { Lines } from '../Lines';
import { Sheet } from './Sheet';

export const QuestionSheet = ({ paragraphs = [], answers = [], onClose, ...sheetProps }) => (
  <Sheet onClose={onClose} {...sheetProps}>
    {paragraphs.filter(Boolean).map(paragraph => (
      <Lines key={paragraph} lines={[paragraph]} />
    ))}
    {answers.map(({ value = true, ...button }) => (
      <Button key={button.label} {...button} onPress={() => onClose(value)} />
    ))}
  </Sheet>
);

QuestionSheet.propTypes = {
  paragraphs: PropTypes.arrayOf(PropTypes.node),
  answers: PropTypes.arrayOf(PropTypes.shape({ label: PropTypes.string.isRequired })),
  onClose: PropTypes.func.isRequired,
};
