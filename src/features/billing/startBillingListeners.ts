import { applyEntitlementChange, refreshEntitlement } from './billingThunks';
import { databaseLoaded } from '../../store/recordsSlice';
import { databaseLoadStarted } from '../../store/runtimeSlice';
import type { StartListening } from '../../store/types';
import { logError } from '../errorLog/errorLogThunks';
import { isAppForegrounded } from '../runtime/lifecycleConditions';
import { selectDatabaseStatus } from '../runtime/runtimeSelectors';

/** A failed update needs no message: the app works offline, and the next foreground asks again. */
export function startBillingListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state) =>
      databaseLoaded.match(action) ||
      (isAppForegrounded(action) && selectDatabaseStatus(state) === 'ready'),
    effect: (_action, { dispatch }) =>
      dispatch(refreshEntitlement()).catch(error =>
        dispatch(logError('refreshEntitlement', error)),
      ),
  });

  startListening({
    actionCreator: databaseLoaded,
    effect: async (_action, { condition, dispatch, extra: { billing } }) => {
      const unsubscribe = billing.subscribeToEntitlement(entitlement =>
        dispatch(applyEntitlementChange(entitlement)).catch(error =>
          dispatch(logError('applyEntitlementChange', error)),
        ),
      );
      await condition(databaseLoadStarted.match).finally(unsubscribe);
    },
  });
}
