import PropTypes from 'prop-types';

import { useDevice } from '../../context/DeviceContext';
import { useAttempt } from '../../hooks/useAttempt';
import { Button } from '../../widgets';

export const PhoneSettingsButton = ({ page, label }) => {
  const { reminders } = useDevice();
  const attempt = useAttempt();
  const open = () => attempt(reminders.openSettings(page), 'settings_failed');
  return <Button label={label} onPress={open} />;
};

PhoneSettingsButton.propTypes = {
  page: PropTypes.oneOf(['alerts', 'battery']).isRequired,
  label: PropTypes.string.isRequired,
};
