import { combineSlices } from '@reduxjs/toolkit';

import { doseQuestionsSlice } from './doseQuestionsSlice';
import { lockSlice } from './lockSlice';
import { recordsSlice } from './recordsSlice';
import { remindersSlice } from './remindersSlice';
import { runtimeSlice } from './runtimeSlice';
import { syncSlice } from './syncSlice';
import { toastSlice } from './toastSlice';

export const rootReducer = combineSlices(
  doseQuestionsSlice,
  lockSlice,
  recordsSlice,
  remindersSlice,
  runtimeSlice,
  syncSlice,
  toastSlice,
);
