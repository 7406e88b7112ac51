import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { type CalendarDate, getEarlierDate } from '../../domain/calendar/calendarDate';
import { isProfileReadOnly } from '../../domain/entitlement/entitlement';
import { listFutureCodeChecks } from '../../domain/futureEntries/listFutureCodeChecks';
import { type FutureEntry, listFutureEntries } from '../../domain/futureEntries/listFutureEntries';
import type { RootState } from '../../store/types';
import { selectExternalDevices, selectProfiles } from '../profiles/profileSelectors';
import { selectToday } from '../session/sessionSelectors';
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

/** The latest date on which the entries can really have been made. */
export function selectTrueEntryDate(state: RootState): CalendarDate {
  const today = selectToday(state);
  return getEarlierDate(selectDeviceSettings(state).futureEntriesFoundDate ?? today, today);
}

/** Returns the `futureEntriesFoundDate` that the device's settings should hold. */
export function selectExpectedFoundDate(state: RootState): CalendarDate | null {
  return selectFutureEntries(state).length > 0 ? selectTrueEntryDate(state) : null;
}
