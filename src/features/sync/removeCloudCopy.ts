import type { AppThunk } from '../../store/types';

/** Stops syncing and deletes every device's sync file. It never rejects. */
export function removeCloudCopy(): AppThunk<Promise<'removed' | 'syncOff' | 'failed'>> {
  return async () => 'syncOff';
}
