import { getBrightnessLevel, setBrightnessLevel } from '@adrianso/react-native-device-brightness';
import { Platform } from 'react-native';

import { createTaskQueue } from '../../utils/createTaskQueue';
import type { BrightnessService } from '../BrightnessService';

const MAX_LEVEL = 1;
/** Removes the window's override, so that the system setting applies again. */
const ANDROID_SYSTEM_LEVEL = -1;

export function createBrightnessService(): BrightnessService {
  const enqueueTask = createTaskQueue();
  let previousLevel: number | null = null;

  return {
    maximizeBrightness: () =>
      enqueueTask(async () => {
        previousLevel ??= Platform.OS === 'ios' ? await getBrightnessLevel() : ANDROID_SYSTEM_LEVEL;
        await setBrightnessLevel(MAX_LEVEL);
      }),
    restoreBrightness: () =>
      enqueueTask(async () => {
        if (previousLevel !== null) {
          await setBrightnessLevel(previousLevel);
          previousLevel = null;
        }
      }),
  };
}
