import { NativeSystemWidgets } from 'daysworth-native';

import type { SystemWidgetService } from '../SystemWidgetService';

export function createSystemWidgetService(): SystemWidgetService {
  return {
    publishSnapshot: snapshot => NativeSystemWidgets.writeSnapshot(JSON.stringify(snapshot)),
    clearSnapshot: () => NativeSystemWidgets.deleteSnapshot(),
  };
}
