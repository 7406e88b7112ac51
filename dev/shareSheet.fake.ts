import { downloadFile, IS_BROWSER } from './file.fake';
import type { ShareSheetService } from '../src/services/ShareSheetService';

/** Records what was shared. In a browser it also downloads it. */
export class FakeShareSheetService implements ShareSheetService {
  isDeliveryReported = true;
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
