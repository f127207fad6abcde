import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppActions } from '../../actions/AppActions';
import { selectWriteFailed } from '../../selectors/status';
import { MessageBar } from '../../widgets';

/** Stays above every page for as long as some change is not yet stored. */
export const WriteFailureBar = () => {
  const { t } = useTranslation('problems');
  const dispatch = useDispatch();
  const writeFailed = useSelector(selectWriteFailed);
  if (!writeFailed) return null;

  return (
    <MessageBar
      message={t('writeFailed')}
      actionLabel={t('retry')}
      onPress={() => dispatch(AppActions.retrySave())}
    />
  );
};
