import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../ConnectivityService';

export function createConnectivityService(): ConnectivityService {
  // The default reachability check polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return { isOnline: async () => (await NetInfo.refresh()).isConnected !== false };
}
