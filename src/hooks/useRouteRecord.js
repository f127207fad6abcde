import { useRoute } from '@react-navigation/native';
import { useSelector } from 'react-redux';

const isSameOrGone = (shown, next) => next === shown || next === undefined;

/** The record whose id the page was opened with. It outlasts its deletion while the page closes. */
export const useRouteRecord = selectById => {
  const id = useRoute().params?.id;
  return useSelector(state => selectById(state, id), isSameOrGone);
};
