import { createSlice } from '@reduxjs/toolkit';

/** What this phone has been asked to do, and has yet to tell. None of it belongs in a backup. */
const initialState = {
  scheduled: [],
  snoozes: {},
  permissionAsked: false,
  zone: null,
  zoneChanged: false,
  /** `{ missingCount }` from a restore until its notice is read. */
  restored: null,
};

export const reminderSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    alertsPlanned: (state, { payload: entries }) => {
      state.scheduled = entries;
    },
    dosesSnoozed: (state, { payload: { doseIds, until, staleBefore } }) => {
      const fresh = Object.entries(state.snoozes).filter(([, at]) => at >= staleBefore);
      state.snoozes = Object.fromEntries([...fresh, ...doseIds.map(id => [id, until])]);
    },
    permissionAsked: state => {
      state.permissionAsked = true;
    },
    zoneSeen: (state, { payload: zone }) => {
      if (state.zone !== null && state.zone !== zone) state.zoneChanged = true;
      state.zone = zone;
    },
    restoreFinished: (state, { payload: outcome }) => {
      state.restored = outcome;
    },
    restoreRead: state => {
      state.restored = null;
    },
    zoneChangeRead: state => {
      state.zoneChanged = false;
    },
  },
});

export const {
  alertsPlanned,
  dosesSnoozed,
  permissionAsked,
  zoneSeen,
  zoneChangeRead,
  restoreFinished,
  restoreRead,
} = reminderSlice.actions;
