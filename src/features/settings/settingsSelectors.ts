import { listOwnedRecords, ROOT_OWNER_ID } from '../../domain/records/recordIndex';
import { DEFAULT_DEVICE_SETTINGS, DEFAULT_SETTINGS } from '../../domain/settings/settings';
import type { RootState } from '../../store/types';

export const selectSettings = (state: RootState) =>
  listOwnedRecords(state.records, 'settings', ROOT_OWNER_ID)[0] ?? DEFAULT_SETTINGS;

export const selectDeviceSettings = (state: RootState) =>
  listOwnedRecords(state.records, 'deviceSettings', ROOT_OWNER_ID)[0] ?? DEFAULT_DEVICE_SETTINGS;

export const selectLeadDays = (state: RootState) => selectSettings(state).leadDays;
export const selectEntitlement = (state: RootState) => selectDeviceSettings(state).entitlement;
