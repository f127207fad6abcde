import { createSlice } from '@reduxjs/toolkit';

export const medicalCardSlice = createSlice({
  name: 'medicalCard',
  initialState: {
    bloodType: null,
    allergies: null,
    conditions: null,
    notes: null,
    updatedAt: null,
  },
  reducers: {
    cardSaved: (state, { payload: card }) => card,
  },
});

export const { cardSaved } = medicalCardSlice.actions;
