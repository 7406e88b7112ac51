import type { ConnectivityService } from '../src/services/ConnectivityService';

export class FakeConnectivityService implements ConnectivityService {
  isConnected = true;

  async isOnline() {
    return this.isConnected;
  }
}
