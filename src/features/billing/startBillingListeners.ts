import { applyEntitlementChange, refreshEntitlement } from './billingThunks';
import { databaseLoaded } from '../../store/recordsSlice';
import { databaseLoadStarted } from '../../store/sessionSlice';
import type { StartListening } from '../../store/types';
import { isAppForegrounded } from '../session/isAppForegrounded';
import { selectDatabaseStatus } from '../session/sessionSelectors';

/** A failed update needs no message: the app works offline, and the next foreground asks again. */
function keepLastKnownEntitlement(): void {}

export function startBillingListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state) =>
      databaseLoaded.match(action) ||
      (isAppForegrounded(action) && selectDatabaseStatus(state) === 'ready'),
    effect: (_action, { dispatch }) =>
      dispatch(refreshEntitlement()).catch(keepLastKnownEntitlement),
  });

  startListening({
    actionCreator: databaseLoaded,
    effect: async (_action, { condition, dispatch, extra: { billing } }) => {
      const unsubscribe = billing.subscribeToEntitlement(entitlement =>
        dispatch(applyEntitlementChange(entitlement)).catch(keepLastKnownEntitlement),
      );
      await condition(databaseLoadStarted.match).finally(unsubscribe);
    },
  });
}
