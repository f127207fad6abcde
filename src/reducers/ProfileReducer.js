import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  id: null,
  fullName: '',
  birthDate: null,
  region: null,
  textScale: 100,
  theme: 'system',
  acceptedDisclaimerAt: null,
  reminderSound: true,
  followUps: true,
  hideNames: false,
  lastExportAt: null,
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { profileChanged } = profileSlice.actions;
