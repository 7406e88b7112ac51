import { AppState } from 'react-native';

import { createLifecycleService } from './createLifecycleService';

it('delivers only the states active, inactive and background', () => {
  const listener = jest.fn();
  createLifecycleService().subscribeToState(listener);

  for (const state of ['unknown', 'active', 'inactive', 'extension', 'background'] as const) {
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
  }

  expect(listener.mock.calls).toEqual([['active'], ['inactive'], ['background']]);
});
