import { createSchedulerService } from './createSchedulerService';

const mockActiveTaskIds = new Set<number>();

jest.mock('daysworth-native', () => ({
  NativeBackgroundTaskIOS: {
    beginTask: (taskId: number) => mockActiveTaskIds.add(taskId),
    endTask: (taskId: number) => mockActiveTaskIds.delete(taskId),
  },
}));

const scheduler = createSchedulerService();

beforeEach(() => mockActiveTaskIds.clear());

afterEach(() => jest.useRealTimers());

it('resolves waitUntilIdle from an idle callback while no timer fires', async () => {
  jest.useFakeTimers();
  const requestIdleCallback = jest.fn();
  Object.assign(globalThis, { requestIdleCallback });

  const result = scheduler.waitUntilIdle();
  requestIdleCallback.mock.lastCall[0]();

  await expect(result).resolves.toBeUndefined();
});

describe('runBackgroundTask', () => {
  it('holds a native task while the task runs', async () => {
    await expect(scheduler.runBackgroundTask(async () => mockActiveTaskIds.size)).resolves.toBe(1);
  });

  it('ends the native task when the task rejects', async () => {
    const result = scheduler.runBackgroundTask(() => Promise.reject(new Error('offline')));

    await expect(result).rejects.toThrow('offline');
    expect(mockActiveTaskIds.size).toBe(0);
  });

  it('keeps the native task of a concurrent task that is still pending', async () => {
    void scheduler.runBackgroundTask(() => new Promise(() => {}));

    await scheduler.runBackgroundTask(async () => {});

    expect(mockActiveTaskIds.size).toBe(1);
  });
});
