/** `handle` is an iOS bookmark or an Android tree URI. `name` is for display. */
export type SyncDirectory = { handle: string; name: string };

export type SyncTransportErrorCode = 'accessRevoked' | 'driveFull' | 'fileTooLarge' | 'unavailable';

export class SyncTransportError extends Error {
  override name = 'SyncTransportError';

  constructor(
    readonly code: SyncTransportErrorCode,
    options?: ErrorOptions,
  ) {
    super(`sync transport failed with code "${code}"`, options);
  }
}

/** Moves bytes in and out of a cloud drive directory. It rejects with a `SyncTransportError`. */
export interface SyncService {
  /** Resolves null if the user cancels. */
  pickDirectory(): Promise<SyncDirectory | null>;
  /** True for the device's own storage, which no drive uploads. */
  isLocalDirectory(directory: SyncDirectory): Promise<boolean>;
  listFileNames(directory: SyncDirectory): Promise<string[]>;
  readFile(directory: SyncDirectory, fileName: string, maxBytes: number): Promise<Uint8Array>;
  /** Creates or replaces the file. */
  writeFile(directory: SyncDirectory, fileName: string, bytes: Uint8Array): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteFile(directory: SyncDirectory, fileName: string): Promise<void>;
  releaseDirectory(directory: SyncDirectory): Promise<void>;
}
