import { CachesDirectoryPath, readFile, writeFile } from 'react-native-fs';

import { deleteIfExists } from './exportDirectory';
import type { LogFileService } from '../LogFileService';

/** Neither platform backs up the cache directory. */
const LOG_PATH = `${CachesDirectoryPath}/error-log.json`;

export function createLogFileService(): LogFileService {
  return {
    readText: () => readFile(LOG_PATH),
    writeText: async text => {
      // On Android 10 and later, `writeFile` may not truncate a longer file.
      await deleteIfExists(LOG_PATH);
      await writeFile(LOG_PATH, text);
    },
    deleteFile: () => deleteIfExists(LOG_PATH),
  };
}
