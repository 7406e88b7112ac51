import type { FakeStorage } from './fakeStorage';
import type { Entitlement } from '../src/domain/entitlement/entitlement';
import type { BillingService } from '../src/services/BillingService';

export class FakeBillingService implements BillingService {
  constructor(private readonly storage: FakeStorage) {}

  setEntitlement(entitlement: Entitlement) {
    this.storage.setItem('entitlement', entitlement);
  }

  async currentEntitlement() {
    return (this.storage.getItem('entitlement') ?? 'free') as Entitlement;
  }

  async getPlans() {
    return [];
  }

  async purchase() {
    this.setEntitlement('subscribed');
    return this.currentEntitlement();
  }

  async restore() {
    return this.currentEntitlement();
  }

  subscribeToEntitlement() {
    return () => {};
  }

  async openSubscriptionManagement() {}
}
