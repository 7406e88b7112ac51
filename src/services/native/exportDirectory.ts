import { CachesDirectoryPath, exists, mkdir, unlink } from 'react-native-fs';

/** Android shares files only from the cache directory, which neither platform backs up. */
export const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** Deletes a file, or a directory with its contents. */
export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Returns the path for `fileName` in the export directory, and deletes any file that has it. */
export async function prepareExportPath(fileName: string): Promise<string> {
  const path = `${EXPORT_DIRECTORY}/${fileName.replace(/\//g, '-')}`;
  await mkdir(EXPORT_DIRECTORY);
  await deleteIfExists(path);
  return path;
}
