import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

/** Empties an optional field that has no text to delete, such as a date or a photo. */
export const ClearButton = ({ about, onPress }) => {
  const { t } = useTranslation();
  return <Button kind="link" icon="close" label={t('remove')} about={about} onPress={onPress} />;
};

ClearButton.propTypes = {
  about: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};
