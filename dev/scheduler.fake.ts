import type { SchedulerService } from '../src/services/SchedulerService';

export class FakeSchedulerService implements SchedulerService {
  backgroundTaskCount = 0;

  async waitUntilIdle() {}

  runBackgroundTask<Result>(task: () => Promise<Result>) {
    this.backgroundTaskCount++;
    return task().finally(() => this.backgroundTaskCount--);
  }
}
