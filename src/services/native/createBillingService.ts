import { NativeBilling } from 'daysworth-native';
import { Platform } from 'react-native';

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
    async restore(onSignInOpen) {
      // Only the App Store prompts. Loading the plans first shows that it is reachable.
      if (Platform.OS === 'ios') {
        await getPlans();
        onSignInOpen?.();
      }
      return NativeBilling.restorePurchases().catch(throwBillingError);
    },
    currentEntitlement: () => NativeBilling.getEntitlement().catch(throwBillingError),
    subscribeToEntitlement(listener) {
      const subscription = NativeBilling.onEntitlementChange(event => listener(event.entitlement));
      return () => subscription.remove();
    },
    openSubscriptionManagement: () =>
      NativeBilling.openSubscriptionManagement().catch(throwBillingError),
  };
}
