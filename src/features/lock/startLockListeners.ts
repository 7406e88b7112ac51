import { selectIsLockEnabled, selectShouldPromptUnlock } from './lockSelectors';
import { unlockApp, updateAppSwitcherPrivacy } from './lockThunks';
import { appBackgrounded, appResumed } from '../../store/lockSlice';
import { databaseLoaded } from '../../store/recordsSlice';
import { lifecycleStateChanged } from '../../store/runtimeSlice';
import type { StartListening } from '../../store/types';

export function startLockListeners(startListening: StartListening): void {
  startListening({
    actionCreator: lifecycleStateChanged,
    effect: ({ payload: lifecycleState }, { dispatch, extra: { clock } }) => {
      const reading = { wallTimeMs: clock.getNow().getTime(), monotonicTimeMs: performance.now() };
      // `inactive` does not count as backgrounded: iOS reports it during its own prompts and sheets.
      if (lifecycleState === 'background') {
        dispatch(appBackgrounded(reading));
      } else if (lifecycleState === 'active') {
        dispatch(appResumed(reading));
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectShouldPromptUnlock(state) && !selectShouldPromptUnlock(previousState),
    effect: (_action, { dispatch }) => dispatch(unlockApp()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      databaseLoaded.match(action) ||
      selectIsLockEnabled(state) !== selectIsLockEnabled(previousState),
    effect: (_action, { dispatch }) => dispatch(updateAppSwitcherPrivacy()),
  });
}
