import type { Entitlement } from '../../domain/entitlement/entitlement';
import { putRecord } from '../../domain/records/recordChange';
import { BillingError, type Plan, type PlanId } from '../../services/BillingService';
import { withTimeout } from '../../services/withTimeout';
import { i18n } from '../../shared/i18n/i18n';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { commitChanges } from '../records/commitChanges';
import { selectDatabaseStatus } from '../session/sessionSelectors';
import { selectDeviceSettings, selectEntitlement } from '../settings/settingsSelectors';
import { updateDeviceSettings } from '../settings/settingsThunks';

export const STORE_TIMEOUT_MS = 20_000;

/** Resolves with at least one plan, the yearly one first. */
export function loadPlans(): AppThunk<Promise<Plan[]>> {
  return async (_dispatch, _getState, { billing }) => {
    const plans = await withTimeout(billing.getPlans(), STORE_TIMEOUT_MS);
    if (plans.length === 0) {
      throw new BillingError('unavailable');
    }
    return ['yearly', 'monthly'].flatMap(planId => plans.filter(plan => plan.id === planId));
  };
}

/** Saves an entitlement that the store reported, and confirms it if a subscription has begun. */
export function applyEntitlement(entitlement: Entitlement): AppThunk {
  return async (dispatch, getState) => {
    const wasFree = selectEntitlement(getState()) === 'free';
    await dispatch(updateDeviceSettings({ entitlement }));
    if (wasFree && entitlement !== 'free') {
      dispatch(toastShown({ message: i18n.t(`confirmations.${entitlement}`, { ns: 'billing' }) }));
    }
  };
}

/** Rejects if the store is unreachable, which leaves the last known entitlement as it is. */
export function refreshEntitlement(): AppThunk {
  return async (dispatch, getState, { billing }) => {
    const previousEntitlement = selectEntitlement(getState());
    const entitlement = await withTimeout(billing.currentEntitlement(), STORE_TIMEOUT_MS);
    if (entitlement === previousEntitlement) {
      return;
    }
    await dispatch(
      commitChanges('entitlementRefreshed', state => {
        // Closing the payment sheet starts a refresh, whose answer can predate the purchase.
        const isStale = selectEntitlement(state) !== previousEntitlement;
        return isStale || selectDatabaseStatus(state) !== 'ready'
          ? []
          : [putRecord('deviceSettings', { ...selectDeviceSettings(state), entitlement })];
      }),
    );
  };
}

/** The timeout stops once the payment sheet opens. A success after the timeout is still applied. */
export function purchasePlan(planId: PlanId): AppThunk {
  return async (dispatch, _getState, { billing }) => {
    let reportPaymentSheetOpen = () => {};
    const paymentSheetOpening = new Promise<void>(resolve => {
      reportPaymentSheetOpen = resolve;
    });
    const purchase = billing
      .purchase(planId, reportPaymentSheetOpen)
      .then(entitlement => dispatch(applyEntitlement(entitlement)));

    await withTimeout(Promise.race([purchase, paymentSheetOpening]), STORE_TIMEOUT_MS);
    await purchase;
  };
}

/** Resolves with whether it found a subscription. One found after the timeout is still applied. */
export function restorePurchases(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { billing }) => {
    const restoration = billing.restore().then(async entitlement => {
      await dispatch(updateDeviceSettings({ entitlement }));
      const isRestored = entitlement !== 'free';
      if (isRestored) {
        dispatch(toastShown({ message: i18n.t('confirmations.restored', { ns: 'billing' }) }));
      }
      return isRestored;
    });
    return withTimeout(restoration, STORE_TIMEOUT_MS);
  };
}

export function openSubscriptionManagement(): AppThunk {
  return (_dispatch, _getState, { billing }) =>
    withTimeout(billing.openSubscriptionManagement(), STORE_TIMEOUT_MS);
}
