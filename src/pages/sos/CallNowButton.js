import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { HandOffActions } from '../../actions/HandOffActions';
import { useAttempt } from '../../hooks/useAttempt';
import { Button } from '../../widgets';

/** No review sheet: the number is on the screen just above, and every tap counts. */
export const CallNowButton = ({ number, ...buttonProps }) => {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const attempt = useAttempt();

  const call = () =>
    attempt(dispatch(HandOffActions.openAtOnce({ kind: 'call', number })), 'call_failed');

  return <Button icon="phone" label={t('ways.call')} onPress={call} {...buttonProps} />;
};

CallNowButton.propTypes = {
  number: PropTypes.string.isRequired,
};
