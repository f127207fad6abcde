import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Reads something that lives outside the store: `{}` while it loads, then `{ value }` or
 * `{ failed }`. `read` is a memoized thunk. A new `revision` reads again, and keeps the old value
 * on screen meanwhile.
 */
export const useLoaded = (read, revision) => {
  const dispatch = useDispatch();
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    dispatch(read)
      .then(value => ({ value }))
      .catch(() => ({ failed: true }))
      .then(outcome => isCurrent && setResult({ read, ...outcome }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, read, revision]);

  return result.read === read ? result : {};
};
