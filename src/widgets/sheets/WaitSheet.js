import PropTypes from 'prop-types';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { signalShape } from '../../shapes';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from './Sheet';

/** It cannot be closed: it goes when its work is done. */
export const WaitSheet = ({ title, progress }) => {
  const { t } = useTranslation();
  const percent = useSyncExternalStore(progress.subscribe, progress.get);

  return (
    <Sheet title={title}>
      {percent !== null && (
        <>
          <AppText variant="title" centered>{`${percent}%`}</AppText>
          <ProgressBar fraction={percent / 100} />
        </>
      )}
      <AppText tone="soft">{t('wait')}</AppText>
    </Sheet>
  );
};

WaitSheet.propTypes = {
  title: PropTypes.string.isRequired,
  progress: signalShape.isRequired,
};
