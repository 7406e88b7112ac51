import { selectDeviceSettings, selectSettings } from './settingsSelectors';
import { putRecord } from '../../domain/records/recordChange';
import type { DeviceSettings, Settings } from '../../domain/settings/settings';
import { commitChanges, type CommitThunk } from '../records/commitChanges';

export function updateSettings(fields: Partial<Settings>): CommitThunk {
  return commitChanges('settingsUpdated', state => [
    putRecord('settings', { ...selectSettings(state), ...fields }),
  ]);
}

export function updateDeviceSettings(fields: Partial<DeviceSettings>): CommitThunk {
  return commitChanges('deviceSettingsUpdated', state => [
    putRecord('deviceSettings', { ...selectDeviceSettings(state), ...fields }),
  ]);
}
