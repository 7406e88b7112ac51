import type { SyncDirectoryClient } from './SyncDirectoryClient';
import type { SyncFileCodec } from './SyncFileCodec';
import type { SyncSession } from './syncSession';
import type { SchedulerService } from '../../services/SchedulerService';
import type { Database } from '../../storage/Database';

/** What the download and the upload of one sync share. */
export type SyncContext = {
  client: SyncDirectoryClient;
  codec: SyncFileCodec;
  session: SyncSession;
  database: Database;
  scheduler: SchedulerService;
};
