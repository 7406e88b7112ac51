import type { SystemWidgetSnapshot } from '../domain/systemWidgets/systemWidgetSnapshot';

/** Both methods redraw every widget. */
export interface SystemWidgetService {
  publishSnapshot(snapshot: SystemWidgetSnapshot): Promise<void>;
  clearSnapshot(): Promise<void>;
}
