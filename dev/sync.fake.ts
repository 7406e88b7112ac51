import { FakeDrive } from './FakeDrive';
import type { FakeStorage } from './fakeStorage';
import {
  createSampleSyncFile,
  SAMPLE_SYNC_FILE_NAME,
  type SampleSyncFileState,
} from './samples/createSampleSyncFile';
import { getLocalDate } from '../src/domain/calendar/calendarDate';
import {
  type SyncDirectory,
  type SyncService,
  SyncTransportError,
} from '../src/services/SyncService';

export const FAKE_SYNC_DIRECTORY: SyncDirectory = { handle: 'fake-drive', name: 'Daysworth' };

export class FakeSyncService implements SyncService {
  pickOutcome: 'picked' | 'cancelled' = 'picked';
  isDirectoryLocal = false;
  driveState: 'available' | 'unavailable' | 'accessRevoked' | 'driveFull' = 'available';
  /** A change of this field puts another device's file, encrypted with `SAMPLE_SYNC_KEY`, on the drive. */
  otherDeviceFile: 'none' | SampleSyncFileState = 'none';
  /** Assign another device's drive to share it. */
  drive: FakeDrive;
  private deliveredFile: FakeSyncService['otherDeviceFile'] = 'none';

  constructor(storage: FakeStorage) {
    this.drive = new FakeDrive(storage);
  }

  async pickDirectory() {
    if (this.pickOutcome === 'cancelled') {
      return null;
    }
    if (this.driveState === 'accessRevoked') {
      this.driveState = 'available';
    }
    return FAKE_SYNC_DIRECTORY;
  }

  async isLocalDirectory() {
    return this.isDirectoryLocal;
  }

  async listFileNames() {
    this.assertReachable();
    this.deliverOtherDeviceFile();
    return this.drive.listFileNames();
  }

  async readFile(_directory: SyncDirectory, fileName: string, maxBytes: number) {
    this.assertReachable();
    const bytes = this.drive.readFile(fileName);
    if (bytes.length > maxBytes) {
      throw new SyncTransportError('fileTooLarge');
    }
    return bytes;
  }

  async writeFile(_directory: SyncDirectory, fileName: string, bytes: Uint8Array) {
    this.assertReachable();
    if (this.driveState === 'driveFull') {
      throw new SyncTransportError('driveFull');
    }
    this.drive.writeFile(fileName, bytes);
  }

  async deleteFile(_directory: SyncDirectory, fileName: string) {
    this.assertReachable();
    this.drive.deleteFile(fileName);
  }

  async releaseDirectory() {}

  private assertReachable(): void {
    if (this.driveState === 'unavailable' || this.driveState === 'accessRevoked') {
      throw new SyncTransportError(this.driveState);
    }
  }

  private deliverOtherDeviceFile(): void {
    if (this.otherDeviceFile !== 'none' && this.otherDeviceFile !== this.deliveredFile) {
      const bytes = createSampleSyncFile(this.otherDeviceFile, getLocalDate(new Date()));
      this.drive.writeFile(SAMPLE_SYNC_FILE_NAME, bytes);
    }
    this.deliveredFile = this.otherDeviceFile;
  }
}
