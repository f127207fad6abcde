import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsk } from '../widgets';

/** `remove({ title, message, action })` asks first, and resolves to whether it went ahead. */
export const useConfirmedDelete = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ask = useAsk();

  return async ({ title, message, action }) => {
    const answers = [{ kind: 'danger', label: t('delete') }];
    if (!(await ask({ title, paragraphs: [message], answers }))) return false;
    await dispatch(action);
    return true;
  };
};
