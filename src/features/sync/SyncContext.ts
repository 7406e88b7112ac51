import type { SchedulerService } from '../../services/SchedulerService';
import type { Database } from '../../storage/Database';
import type { SyncScope } from '../../storage/sync/SyncCoordinator';
import type { SyncDirectoryClient } from '../../storage/sync/SyncDirectoryClient';
import type { SyncFileCodec } from '../../storage/sync/SyncFileCodec';

/** What the download and the upload of one sync share. */
export type SyncContext = {
  client: SyncDirectoryClient;
  codec: SyncFileCodec;
  scope: SyncScope;
  database: Database;
  scheduler: SchedulerService;
};
