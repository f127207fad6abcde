import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import { Button } from '../Button';
import { Sheet } from './Sheet';

export const PickerSheet = ({ title, mode, value, onClose }) => {
  const { t } = useTranslation();
  const { isDark } = useAppearance();
  const { Wheel } = useDevice().pickers;
  const [picked, setPicked] = useState(value);

  return (
    <Sheet title={title} onClose={onClose}>
      <Wheel mode={mode} label={title} value={picked} isDark={isDark} onChange={setPicked} />
      <Button kind="main" label={t('accept')} onPress={() => onClose(picked)} />
    </Sheet>
  );
};

PickerSheet.propTypes = {
  title: PropTypes.string.isRequired,
  mode: PropTypes.oneOf(['date', 'time']).isRequired,
  value: PropTypes.string.isRequired,
  onClose: PropTypes.func.isRequired,
};
