import { createConnectivityService } from './createConnectivityService';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

const netInfo = jest.requireMock('@react-native-community/netinfo');

it('turns off the reachability requests', () => {
  createConnectivityService();

  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to %s', async (isConnected, expected) => {
  netInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });

  await expect(createConnectivityService().isOnline()).resolves.toBe(expected);
});
