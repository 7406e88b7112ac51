import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Buffer } from 'buffer';
import { moveFile, readFile, stat, writeFile } from 'react-native-fs';

import type { FileService, PickedFile } from '../FileService';
import { catchPickerCancellation } from './catchPickerCancellation';
import { deleteIfExists, EXPORT_DIRECTORY, prepareExportPath } from './exportDirectory';
import { toFileUrl } from './toFileUrl';

const COPY_FILE_NAME = 'picked-file';

async function pickFile(): Promise<PickedFile | null> {
  // There is no type filter, because cloud drives disagree on the MIME type of a JSON file.
  const files = await catchPickerCancellation(pick());
  if (!files) {
    return null;
  }
  const [{ uri, name }] = files;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // In the export directory, a copy that outlives a crash is deleted with the exports.
  const path = await prepareExportPath(COPY_FILE_NAME);
  await moveFile(decodeURI(copy.localUri), path);
  return { path, name: name ?? COPY_FILE_NAME, sizeBytes: (await stat(path)).size };
}

async function saveJsonFile(path: string, fileName: string): Promise<boolean> {
  // Without `copy` iOS moves the file. Android cannot infer the MIME type of a file URL.
  const results = await catchPickerCancellation(
    saveDocuments({
      sourceUris: [toFileUrl(path)],
      fileName,
      mimeType: 'application/json',
      copy: true,
    }),
  );
  // Android resolves with `error` if it could not open the destination or wrote no bytes.
  if (results?.[0].error) {
    throw new Error(`saveDocuments failed: ${results[0].error}`);
  }
  return results !== null;
}

// Text crosses as base64: the UTF-8 codec of react-native-fs throws on a lone surrogate.
export function createFileService(): FileService {
  return {
    async writeExportFile(fileName, text) {
      const path = await prepareExportPath(fileName);
      await writeFile(path, Buffer.from(text).toString('base64'), 'base64');
      return path;
    },
    saveJsonFile,
    deleteExportFiles: () => deleteIfExists(EXPORT_DIRECTORY),
    pickFile,
    readFile: async path => Buffer.from(await readFile(path, 'base64'), 'base64'),
    deleteFile: deleteIfExists,
  };
}
