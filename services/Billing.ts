import type {Entitlement} from '../domain/entitlement/entitlement';

export type Product = {productId: string; price: string};

export type PurchaseOutcome =
  | {status: 'purchased'; entitlement: Entitlement}
  | {status: 'pending'}
  | {status: 'cancelled'};

/** Methods reject with `billing/unreachable` or `billing/refused`. */
export interface Billing {
  getProduct(productId: string): Promise<Product>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  /** Can prompt for sign-in. */
  restore(): Promise<Entitlement>;
  /** Never prompts. */
  getEntitlement(): Promise<Entitlement>;
  /** Reports changes outside a call, such as an approved pending purchase or a refund. */
  addEntitlementListener(listener: (entitlement: Entitlement) => void): void;
}
