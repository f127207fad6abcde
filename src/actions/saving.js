import { timestampOf } from '../rules/dates';

/** Dispatches an action, and resolves once its write has been tried. */
export const andSave =
  action =>
  async (dispatch, getState, { save }) => {
    dispatch(action);
    await save();
  };

/** The same, for an action that is made from the present time. */
export const stampAndSave =
  actionAt =>
  (dispatch, getState, { device }) =>
    dispatch(andSave(actionAt(timestampOf(device.clock.now()))));
