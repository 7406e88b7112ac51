/** Scheduling that continues after the user leaves the app, when Android stops every timer. */
export interface SchedulerService {
  /** Resolves after pending input has been handled. */
  waitUntilIdle(): Promise<void>;
  /** Runs `task`, and asks the operating system not to suspend the app until it settles. */
  runBackgroundTask<Result>(task: () => Promise<Result>): Promise<Result>;
}
