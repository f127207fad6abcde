import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { FileActions } from '../actions/FileActions';

/** Notes every file that a form holds. When it closes, those that no record kept are removed. */
export const useDraftFiles = files => {
  const dispatch = useDispatch();
  const [seen] = useState(() => new Set());

  useEffect(() => files.forEach(file => seen.add(file)), [files, seen]);
  useEffect(
    () => () => {
      dispatch(FileActions.discardUnused([...seen]));
    },
    [dispatch, seen]
  );
};
