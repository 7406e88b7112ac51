/** One private text file. It is outside the database, so that it can record the database's failures. */
export interface LogFileService {
  /** Rejects if the file does not exist. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteFile(): Promise<void>;
}
