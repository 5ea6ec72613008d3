import { combineSlices } from '@reduxjs/toolkit';
import { memberValuesSlice } from './MemberValues/memberValues';
import { preferencesSlice } from './Preferences/preferences';
import { queueSlice } from './Queue/queueSlice';
import { recordsSlice } from './Records/recordsSlice';
import { sessionSlice } from './Session/sessionSlice';
import { syncSlice } from './Sync/syncSlice';

export const rootReducer = combineSlices(
  memberValuesSlice,
  preferencesSlice,
  queueSlice,
  recordsSlice,
  sessionSlice,
  syncSlice,
);
