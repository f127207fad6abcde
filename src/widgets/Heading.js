import PropTypes from 'prop-types';

import { SPACE } from '../globalStyles';
import { AppText } from './AppText';

/** A heading on the page itself, outside any card. */
export const Heading = ({ children, ...textProps }) => (
  <AppText role="heading" variant="heading" inset={2 * SPACE.large} {...textProps}>
    {children}
  </AppText>
);

Heading.propTypes = {
  children: PropTypes.string.isRequired,
};
