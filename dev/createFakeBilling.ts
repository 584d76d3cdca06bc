import {
  createEntitlement,
  type Entitlement,
} from '../domain/entitlement/entitlement';
import {CodedError} from '../domain/errors';
import type {Billing} from '../services/Billing';
import {createEmitter} from './createEmitter';

export const BILLING_OUTCOMES = [
  'succeed',
  'cancel',
  'slow',
  'unreachable',
  'pending',
  'restricted',
] as const;

type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export type FakeBilling = Billing & {
  outcome: BillingOutcome;
  isOwned: boolean;
  /** Changes the ownership outside a call, as an approval or a refund does. */
  emitOwnership(isOwned: boolean): void;
};

const SLOW_DELAY_MS = 5000;

export function createFakeBilling({
  outcome = 'succeed',
  isOwned = false,
}: Partial<Pick<FakeBilling, 'outcome' | 'isOwned'>> = {}): FakeBilling {
  const updates = createEmitter<Entitlement>();

  function readEntitlement(): Entitlement {
    return createEntitlement(billing.isOwned, Date.now());
  }

  async function waitForStore(): Promise<void> {
    if (billing.outcome === 'unreachable' || billing.outcome === 'restricted') {
      throw new CodedError(
        `billing/${billing.outcome}`,
        `outcome is "${billing.outcome}"`,
      );
    }
    if (billing.outcome === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    await waitForStore();
    return readEntitlement();
  }

  const billing: FakeBilling = {
    outcome,
    isOwned,
    getEntitlement,
    restore: getEntitlement,
    addEntitlementListener: updates.subscribe,
    async getProduct(productId) {
      await waitForStore();
      return {productId, price: '$9.99'};
    },
    async purchase() {
      await waitForStore();
      if (billing.outcome === 'cancel') {
        return {status: 'cancelled'};
      }
      if (billing.outcome === 'pending') {
        return {status: 'pending'};
      }
      billing.isOwned = true;
      return {status: 'purchased', entitlement: readEntitlement()};
    },
    emitOwnership(nextIsOwned) {
      billing.isOwned = nextIsOwned;
      updates.emit(readEntitlement());
    },
  };
  return billing;
}
