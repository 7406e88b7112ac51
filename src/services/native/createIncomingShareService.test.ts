import { createIncomingShareService } from './createIncomingShareService';

jest.mock('daysworth-native', () => ({}));

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('on the state %s, calls the listener %d times', (state, expectedCallCount) => {
  const subscribeToState = jest.fn();
  const listener = jest.fn();
  createIncomingShareService({ subscribeToState }).subscribeToShares(listener);

  subscribeToState.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
