import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { type ClockError, getTrueEntryDate } from '../../domain/calendar/clockError';
import { isProfileReadOnly } from '../../domain/entitlement/entitlement';
import {
  type FutureEntry,
  listFutureCodeChecks,
  listFutureEntries,
} from '../../domain/futureEntries/listFutureEntries';
import { trackClockError } from '../../domain/futureEntries/trackClockError';
import type { RootState } from '../../store/types';
import { selectExternalDevices, selectProfiles } from '../profiles/profileSelectors';
import { selectToday } from '../runtime/runtimeSelectors';
import { selectDeviceSettings, selectEntitlement } from '../settings/settingsSelectors';

/** A read-only profile is left out, because its entries could not be corrected. */
export const selectWritableProfileIds = createSelector(
  [selectProfiles, selectEntitlement, selectExternalDevices],
  (profiles, entitlement, externalDevices) =>
    profiles.map(({ id }) => id).filter(id => !isProfileReadOnly(id, entitlement, externalDevices)),
);

export const selectFutureEntries = createSelector(
  [(state: RootState) => state.records, selectWritableProfileIds, selectToday],
  (index, profileIds, today): FutureEntry[] => [
    ...profileIds.flatMap(id => listFutureEntries(index, id, today)),
    ...listFutureCodeChecks(index, today).map(({ date }) => ({
      kind: 'codeCheck' as const,
      date,
      medication: null,
    })),
  ],
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectTrueEntryDate(state: RootState): CalendarDate {
  return getTrueEntryDate(selectToday(state), selectDeviceSettings(state).clockError);
}

/** Returns the `clockError` that the device's settings should hold. */
export function selectExpectedClockError(state: RootState): ClockError | null {
  return selectFutureEntries(state).length > 0
    ? trackClockError(state.records, selectDeviceSettings(state).clockError, selectToday(state))
    : null;
}
