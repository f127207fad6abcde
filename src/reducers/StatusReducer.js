import { createSlice } from '@reduxjs/toolkit';

import { MINUTE, dateOf } from '../rules/dates';

/** True only while the app runs, and never stored: storing `writeFailed` would loop. */
const initialState = {
  now: 0,
  today: null,
  writeFailed: false,
  /** 'granted', 'inexact', 'denied' or 'failed'. */
  alerts: 'granted',
  lastMark: null,
  /** How many times the person has come to the app. */
  visit: 0,
  /** Appointment details are not in the store, so pages read them again when this changes. */
  detailsRevision: 0,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    clockRead: (state, { payload: now }) => {
      state.now = now - (now % MINUTE);
      state.today = dateOf(now);
    },
    writeSettled: (state, { payload: { failed } }) => {
      state.writeFailed = failed;
    },
    alertsChecked: (state, { payload: status }) => {
      state.alerts = status;
    },
    undoOffered: (state, { payload: mark }) => {
      state.lastMark = mark;
    },
    personArrived: state => {
      state.visit += 1;
    },
    detailsChanged: state => {
      state.detailsRevision += 1;
    },
    undoClosed: state => {
      state.lastMark = null;
    },
  },
});

export const {
  clockRead,
  writeSettled,
  alertsChecked,
  undoOffered,
  undoClosed,
  personArrived,
  detailsChanged,
} = statusSlice.actions;
