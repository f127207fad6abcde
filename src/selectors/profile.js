import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

/** Each save gives every slice a new identity. This keeps the old one until a field changes. */
const steady = lruMemoize(profile => profile, { equalityCheck: shallowEqual });

export const selectProfile = state => steady(state.profile);

export const selectRegion = state => state.profile.region;

/** Choosing the region is the last step of the first run. */
export const selectIsSetUp = state => selectRegion(state) !== null;
