import type { ShareSheetService } from '../src/services/ShareSheetService';

export class FakeShareSheetService implements ShareSheetService {
  sharedTexts: string[] = [];
  sharedPaths: string[] = [];

  async shareText(_title: string, text: string) {
    this.sharedTexts.push(text);
  }

  async shareFiles(_title: string, paths: string[]) {
    this.sharedPaths.push(...paths);
  }
}
