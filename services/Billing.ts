import type {Entitlement} from '../domain/entitlement/entitlement';

export type Product = {productId: string; price: string};

export type PurchaseOutcome =
  | {status: 'purchased'; entitlement: Entitlement}
  | {status: 'pending'}
  | {status: 'cancelled'};

/** Methods reject with `billing/unreachable`, `billing/refused` or, if the phone blocks in-app purchases, `billing/restricted`. */
export interface Billing {
  getProduct(productId: string): Promise<Product>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** Can prompt for sign-in, and rejects with `billing/cancelled` if the user declines. */
  restore(): Promise<Entitlement>;
  /** Never prompts. Offline, a result can come from the store's own cache. */
  getEntitlement(): Promise<Entitlement>;
  /** Reports each transaction, including those outside a call, such as an approved pending purchase. */
  addEntitlementListener(listener: (entitlement: Entitlement) => void): void;
}
