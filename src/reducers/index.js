import { profileSlice } from './ProfileReducer';
import { regimenSlice } from './RegimenReducer';
import { reminderSlice } from './ReminderReducer';

/** Each of these is stored as its own value, so a change writes only the slice that it touches. */
export const storedSlices = [profileSlice, regimenSlice, reminderSlice];
