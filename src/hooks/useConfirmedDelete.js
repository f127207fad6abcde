import { useDispatch } from 'react-redux';

import { useAskToDelete } from '../widgets';

/** `remove({ title, message, action })` asks first, and resolves to whether it went ahead. */
export const useConfirmedDelete = () => {
  const dispatch = useDispatch();
  const askToDelete = useAskToDelete();

  return async ({ title, message, action }) => {
    if (!(await askToDelete(title, message))) return false;
    await dispatch(action);
    return true;
  };
};
