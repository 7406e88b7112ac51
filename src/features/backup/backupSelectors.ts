import { createSelector } from '@reduxjs/toolkit';

import { isBackupOverdue } from '../../domain/backup/isBackupOverdue';
import type { RootState } from '../../store/types';
import { selectToday } from '../runtime/runtimeSelectors';
import { selectDeviceSettings } from '../settings/settingsSelectors';
import { selectIsSyncedToCloud } from '../sync/syncSelectors';

export const selectHasAnyMedication = (state: RootState) =>
  Object.keys(state.records.medications).length > 0;

export const selectShouldOfferLock = (state: RootState) =>
  selectDeviceSettings(state).shouldOfferLock;

export const selectLastBackupDate = (state: RootState) =>
  selectDeviceSettings(state).lastBackupDate;

export const selectShouldOfferBackup = createSelector(
  [
    selectDeviceSettings,
    selectIsSyncedToCloud,
    (state: RootState) => state.records.medications,
    selectToday,
  ],
  (settings, isSyncedToCloud, medicationsByProfileId, today) =>
    !isSyncedToCloud &&
    !settings.hasDismissedBackupOffer &&
    isBackupOverdue(settings, Object.values(medicationsByProfileId).flat(), today),
);
