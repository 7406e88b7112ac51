import type { Entitlement } from '../../domain/entitlement/entitlement';
import { putRecord } from '../../domain/records/recordChange';
import { BillingError, type Plan, type PlanId } from '../../services/BillingService';
import { i18n } from '../../shared/i18n/i18n';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { commitChanges, type CommitThunk } from '../records/commitChanges';
import { selectDatabaseStatus } from '../runtime/runtimeSelectors';
import { selectDeviceSettings, selectEntitlement } from '../settings/settingsSelectors';

const STORE_TIMEOUT_MS = 20_000;
const PLAN_ORDER: PlanId[] = ['yearly', 'monthly'];

function saveEntitlement(entitlement: Entitlement): CommitThunk {
  return commitChanges('entitlementChanged', state =>
    // While the database reloads, `state` still holds the previous database's device settings.
    selectDatabaseStatus(state) === 'ready'
      ? [putRecord('deviceSettings', { ...selectDeviceSettings(state), entitlement })]
      : [],
  );
}

function showConfirmation(outcome: 'trial' | 'subscribed' | 'restored') {
  return toastShown({ message: i18n.t(`confirmations.${outcome}`, { ns: 'billing' }) });
}

/** Resolves with at least one plan. */
export function loadPlans(): AppThunk<Promise<Plan[]>> {
  return async (_dispatch, _getState, { billing }) => {
    const plans = await withTimeout(billing.getPlans(), STORE_TIMEOUT_MS);
    if (plans.length === 0) {
      throw new BillingError('unavailable');
    }
    return PLAN_ORDER.flatMap(planId => plans.filter(plan => plan.id === planId));
  };
}

/** Saves a change that the app store reported by itself, such as a late approval or a refund. */
export function applyEntitlementChange(entitlement: Entitlement): AppThunk {
  return async (dispatch, getState) => {
    const wasFree = selectEntitlement(getState()) === 'free';
    await dispatch(saveEntitlement(entitlement));
    if (wasFree && entitlement !== 'free') {
      dispatch(showConfirmation(entitlement));
    }
  };
}

/** Rejects if the app store is unreachable, which leaves the last known entitlement as it is. */
export function refreshEntitlement(): AppThunk {
  return async (dispatch, getState, { billing }) => {
    // Read before the request, so that an answer that predates a purchase cannot revert it.
    const previousEntitlement = selectEntitlement(getState());
    const entitlement = await withTimeout(billing.currentEntitlement(), STORE_TIMEOUT_MS);
    if (entitlement !== previousEntitlement) {
      await dispatch(saveEntitlement(entitlement));
    }
  };
}

/** The timeout stops when `startRequest` calls `onPromptOpen`. A late request still completes. */
async function withTimeoutUntilPrompt<Result>(
  startRequest: (onPromptOpen: () => void) => Promise<Result>,
): Promise<Result> {
  let reportPromptOpen = () => {};
  const promptOpening = new Promise<void>(resolve => {
    reportPromptOpen = resolve;
  });
  const request = startRequest(reportPromptOpen);
  await withTimeout(Promise.race([request, promptOpening]), STORE_TIMEOUT_MS);
  return request;
}

export function purchasePlan(planId: PlanId): AppThunk {
  return (dispatch, _getState, { billing }) =>
    withTimeoutUntilPrompt(async onPaymentSheetOpen => {
      const entitlement = await billing.purchase(planId, onPaymentSheetOpen);
      if (entitlement === 'free') {
        throw new BillingError('failed');
      }
      await dispatch(saveEntitlement(entitlement));
      dispatch(showConfirmation(entitlement));
    });
}

/** Resolves with whether it found a subscription. */
export function restorePurchases(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { billing }) =>
    withTimeoutUntilPrompt(async onSignInOpen => {
      const entitlement = await billing.restore(onSignInOpen);
      await dispatch(saveEntitlement(entitlement));
      const isRestored = entitlement !== 'free';
      if (isRestored) {
        dispatch(showConfirmation('restored'));
      }
      return isRestored;
    });
}
