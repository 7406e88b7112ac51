import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';

import type { ShareSheetService } from '../ShareSheetService';
import { toFileUrl } from './toFileUrl';

async function openShareSheet(title: string, content: ShareOptions): Promise<boolean> {
  const { success } = await Share.open({ ...content, title, subject: title, failOnCancel: false });
  return success;
}

export function createShareSheetService(): ShareSheetService {
  return {
    isDeliveryReported: Platform.OS === 'ios',
    async shareText(title, text) {
      await openShareSheet(title, { message: text });
    },
    shareFiles(title, paths) {
      const urls = paths.map(toFileUrl);
      // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
      return openShareSheet(title, urls.length === 1 ? { url: urls[0] } : { urls });
    },
  };
}
