import { IS_BROWSER } from './file.fake';
import type { ShareSheetService } from '../src/services/ShareSheetService';

/** `path` is an object URL whose fragment is the file name. */
function downloadFile(path: string): void {
  const [href, download] = path.split('#');
  Object.assign(document.createElement('a'), { href, download }).click();
}

/** Records what was shared. In a browser it also downloads it. */
export class FakeShareSheetService implements ShareSheetService {
  sharedTexts: string[] = [];
  sharedPaths: string[] = [];

  async shareText(_title: string, text: string) {
    this.sharedTexts.push(text);
    if (IS_BROWSER) {
      downloadFile(`${URL.createObjectURL(new Blob([text]))}#Shared-text.txt`);
    }
  }

  async shareFiles(_title: string, paths: string[]) {
    this.sharedPaths.push(...paths);
    if (IS_BROWSER) {
      paths.forEach(downloadFile);
    }
    return true;
  }
}
