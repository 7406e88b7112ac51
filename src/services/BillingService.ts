import type { Unsubscribe } from './Unsubscribe';
import type { Entitlement } from '../domain/entitlement/entitlement';

export type PlanId = 'monthly' | 'yearly';

export type Plan = {
  id: PlanId;
  /** The store's own localized recurring price, such as "$4.99". */
  displayPrice: string;
  /** The same price in millionths of the currency unit. */
  priceMicros: number;
  /** The user is eligible for the free first month. */
  hasFreeTrial: boolean;
};

/** `pending` awaits approval or payment; its result arrives through `subscribeToEntitlement`. */
export type BillingErrorCode = 'cancelled' | 'unavailable' | 'failed' | 'pending';

export class BillingError extends Error {
  override name = 'BillingError';

  constructor(
    readonly code: BillingErrorCode,
    options?: ErrorOptions,
  ) {
    super(`billing request ended with code "${code}"`, options);
  }
}

/** Every method rejects with a `BillingError`. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  /**
   * Loads the product, calls `onPaymentSheetOpen` just before it presents the store's payment
   * sheet, and resolves with the new entitlement.
   */
  purchase(planId: PlanId, onPaymentSheetOpen?: () => void): Promise<Entitlement>;
  /** Calls `onSignInOpen` just before a request that may ask for the account's password. */
  restore(onSignInOpen?: () => void): Promise<Entitlement>;
  /** Rejects when the store is unreachable; it never reports that as `free`. */
  currentEntitlement(): Promise<Entitlement>;
  /** Delivers entitlement changes outside `purchase`, such as a late approval or a refund. */
  subscribeToEntitlement(listener: (entitlement: Entitlement) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}
