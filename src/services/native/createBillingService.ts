import { NativeBilling } from 'daysworth-native';

import { BillingError, type BillingErrorCode, type BillingService } from '../BillingService';
import { hasErrorCode } from './hasErrorCode';

const SPECIFIC_ERROR_CODES: BillingErrorCode[] = ['cancelled', 'pending', 'unavailable'];

function throwBillingError(cause: unknown): never {
  const code = SPECIFIC_ERROR_CODES.find(candidate => hasErrorCode(cause, candidate));
  throw new BillingError(code ?? 'failed', { cause });
}

export function createBillingService(): BillingService {
  const getPlans = () => NativeBilling.loadPlans().catch(throwBillingError);

  return {
    getPlans,
    async purchase(planId, onPaymentSheetOpen) {
      await getPlans();
      onPaymentSheetOpen?.();
      return NativeBilling.purchasePlan(planId).catch(throwBillingError);
    },
    restore: () => NativeBilling.restorePurchases().catch(throwBillingError),
    currentEntitlement: () => NativeBilling.getEntitlement().catch(throwBillingError),
    subscribeToEntitlement(listener) {
      const subscription = NativeBilling.onEntitlementChange(event => listener(event.entitlement));
      return () => subscription.remove();
    },
    openSubscriptionManagement: () =>
      NativeBilling.openSubscriptionManagement().catch(throwBillingError),
  };
}
