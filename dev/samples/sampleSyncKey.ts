/** The key of the other device that `FakeSyncService` simulates. */
export const SAMPLE_SYNC_KEY = 'TESTTESTTESTTESTTESTTESTTEST005N';
