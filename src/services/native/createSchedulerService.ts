import { NativeBackgroundTaskIOS } from 'daysworth-native';

import type { SchedulerService } from '../SchedulerService';

export function createSchedulerService(): SchedulerService {
  let nextTaskId = 0;

  return {
    // An idle callback runs on React Native's own scheduler, which Android does not pause.
    waitUntilIdle: () => new Promise(resolve => requestIdleCallback(() => resolve())),
    async runBackgroundTask(task) {
      const taskId = nextTaskId++;
      NativeBackgroundTaskIOS?.beginTask(taskId);
      try {
        return await task();
      } finally {
        NativeBackgroundTaskIOS?.endTask(taskId);
      }
    },
  };
}
