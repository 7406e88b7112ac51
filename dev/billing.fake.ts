import { Emitter } from './Emitter';
import type { FakeStorage } from './fakeStorage';
import type { Entitlement } from '../src/domain/entitlement/entitlement';
import {
  BillingError,
  type BillingErrorCode,
  type BillingService,
  type Plan,
  type PlanId,
} from '../src/services/BillingService';

const STORAGE_KEY = 'entitlement';

/** An app store with one account and sample prices. */
export class FakeBillingService implements BillingService {
  purchaseOutcome: 'success' | BillingErrorCode = 'success';
  isStoreReachable = true;
  isTrialEligible = true;
  /** The account has a subscription that is reported only by `restore`. */
  hasRestorablePurchase = false;
  managementOpenCount = 0;
  readonly purchasedPlanIds: PlanId[] = [];
  private readonly entitlementChanges = new Emitter<Entitlement>();

  constructor(private readonly storage: FakeStorage) {}

  async getPlans(): Promise<Plan[]> {
    this.assertReachable();
    const hasFreeTrial = this.isTrialEligible;
    return [
      { id: 'monthly', displayPrice: '$4.99', priceMicros: 4_990_000, hasFreeTrial },
      { id: 'yearly', displayPrice: '$39.99', priceMicros: 39_990_000, hasFreeTrial },
    ];
  }

  async purchase(planId: PlanId, onPaymentSheetOpen?: () => void) {
    this.assertReachable();
    onPaymentSheetOpen?.();
    if (this.purchaseOutcome !== 'success') {
      throw new BillingError(this.purchaseOutcome);
    }
    this.purchasedPlanIds.push(planId);
    this.setEntitlement(this.isTrialEligible ? 'trial' : 'subscribed');
    return this.currentEntitlement();
  }

  async restore(onSignInOpen?: () => void) {
    this.assertReachable();
    onSignInOpen?.();
    if (this.hasRestorablePurchase) {
      this.setEntitlement('subscribed');
    }
    return this.currentEntitlement();
  }

  async currentEntitlement() {
    this.assertReachable();
    return (this.storage.getItem(STORAGE_KEY) ?? 'free') as Entitlement;
  }

  subscribeToEntitlement(listener: (entitlement: Entitlement) => void) {
    return this.entitlementChanges.addListener(listener);
  }

  async openSubscriptionManagement() {
    this.assertReachable();
    this.managementOpenCount++;
  }

  /** Changes the entitlement without telling the app, as a lapse does. */
  setEntitlement(entitlement: Entitlement) {
    this.storage.setItem(STORAGE_KEY, entitlement);
    if (entitlement !== 'free') {
      this.isTrialEligible = false;
    }
  }

  /** Changes the entitlement and tells the app, as a late approval or a refund does. */
  emitEntitlement(entitlement: Entitlement) {
    this.setEntitlement(entitlement);
    this.entitlementChanges.emitEvent(entitlement);
  }

  private assertReachable() {
    if (!this.isStoreReachable) {
      throw new BillingError('unavailable');
    }
  }
}
