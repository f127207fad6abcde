import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { BackupActions } from '../actions/BackupActions';
import { useDevice } from '../context/DeviceContext';
import { describeBackup } from '../localization/backupText';
import { createTurns } from '../utilities/turns';
import { useAsk, useWait } from '../widgets';
import { useAttempt } from './useAttempt';

/** Offers to restore any file that another app opens with Todo a Mano, one file at a time. */
export const useRestoreOffer = () => {
  const { t } = useTranslation('backup');
  const dispatch = useDispatch();
  const { otherApps } = useDevice();
  const ask = useAsk();
  const wait = useWait();
  const attempt = useAttempt();

  const offer = async url => {
    const copy = await wait(t('unpacking'), () => dispatch(BackupActions.unpack(url)));
    const isWanted = await ask({
      title: t('offer.title'),
      paragraphs: [...describeBackup(copy), t('offer.replaces')],
      answers: [{ kind: 'main', label: t('offer.confirm') }],
    });
    if (isWanted) await wait(t('restoring'), () => dispatch(BackupActions.restore(copy)));
  };

  const onOpened = useEffectEvent(async url => {
    await attempt(offer(url), 'restore_failed');
    await dispatch(BackupActions.discardUnpacked());
  });

  useEffect(() => {
    const inTurn = createTurns();
    return otherApps.onFileOpened(url => inTurn(() => onOpened(url)));
  }, [otherApps]);
};
