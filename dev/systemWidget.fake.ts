import type { SystemWidgetSnapshot } from '../src/domain/systemWidgets/systemWidgetSnapshot';
import type { SystemWidgetService } from '../src/services/SystemWidgetService';

export class FakeSystemWidgetService implements SystemWidgetService {
  snapshot: SystemWidgetSnapshot | null = null;

  async publishSnapshot(snapshot: SystemWidgetSnapshot) {
    this.snapshot = snapshot;
  }

  async clearSnapshot() {
    this.snapshot = null;
  }
}
