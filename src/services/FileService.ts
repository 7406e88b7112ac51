export type PickedFile = { path: string; name: string; sizeBytes: number };

export interface FileService {
  /** Writes UTF-8 text to the export directory and resolves with the file's path. */
  writeExportFile(fileName: string, text: string): Promise<string>;
  /** Copies a JSON file to a location that the user picks. Resolves with false if the user cancels. */
  saveJsonFile(path: string, fileName: string): Promise<boolean>;
  /** Deletes every exported file, PDFs included. */
  deleteExportFiles(): Promise<void>;
  /** Resolves with a temporary copy, which the caller deletes, or null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  readFile(path: string): Promise<Uint8Array>;
  deleteFile(path: string): Promise<void>;
}
