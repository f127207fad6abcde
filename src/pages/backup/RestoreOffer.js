import PropTypes from 'prop-types';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { BackupActions } from '../../actions/BackupActions';
import { useAttempt } from '../../hooks/useAttempt';
import { describeBackup } from '../../localization/backupText';
import { selectIsSetUp } from '../../selectors/profile';
import { createTurns } from '../../utilities/turns';
import { useAsk, useWait } from '../../widgets';

/** Offers to restore each file that another app opens with Todo a Mano. It shows only sheets. */
export const RestoreOffer = ({ url = null, hasUnreadRecords, onTaken }) => {
  const { t } = useTranslation('backup');
  const dispatch = useDispatch();
  const ask = useAsk();
  const wait = useWait();
  const attempt = useAttempt();
  const isInUse = useSelector(selectIsSetUp) || hasUnreadRecords;
  const [inTurn] = useState(createTurns);

  const offer = async () => {
    const copy = await wait(t('unpacking'), () => dispatch(BackupActions.unpack(url)));
    const isWanted = await ask({
      title: t('offer.title'),
      paragraphs: [
        ...describeBackup(copy),
        t('offer.replaces'),
        isInUse && t('offer.laterChanges'),
      ],
      answers: [{ kind: isInUse ? 'danger' : 'main', label: t('offer.confirm') }],
    });
    if (isWanted) await wait(t('restoring'), () => dispatch(BackupActions.restore(copy)));
  };

  const take = useEffectEvent(() => {
    onTaken();
    inTurn(async () => {
      await attempt(offer(), 'restore_failed');
      await dispatch(BackupActions.discardUnpacked());
    });
  });

  useEffect(() => {
    if (url) take();
  }, [url]);

  return null;
};

RestoreOffer.propTypes = {
  url: PropTypes.string,
  hasUnreadRecords: PropTypes.bool.isRequired,
  onTaken: PropTypes.func.isRequired,
};
