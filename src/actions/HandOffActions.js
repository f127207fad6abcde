import { Platform } from 'react-native';

import { handOffUrl } from '../rules/handOffUrls';
import { Refusal } from '../utilities/Refusal';

const urlOf = request => handOffUrl({ ...request, isIos: Platform.OS === 'ios' });

const isAvailable =
  request =>
  (dispatch, getState, { device }) =>
    device.otherApps.canOpen(urlOf(request));

/** Skips the probe, which can say no on a phone that is able to make an emergency call. */
const openAtOnce =
  request =>
  (dispatch, getState, { device }) =>
    device.otherApps.open(urlOf(request));

const open = request => async dispatch => {
  if (!(await dispatch(isAvailable(request)))) throw new Refusal('app_missing');
  await dispatch(openAtOnce(request));
};

export const HandOffActions = { isAvailable, open, openAtOnce };
