import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  type Purchase,
} from 'react-native-iap';
import {
  createEntitlement,
  PRO_PRODUCT_ID,
  type Entitlement,
} from '../../domain/entitlement/entitlement';
import {CodedError} from '../../domain/errors';
import type {Product} from '../Billing';

export function isPaid(purchase: Purchase): boolean {
  const isRevoked =
    'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return purchase.purchaseState === 'purchased' && !isRevoked;
}

/** iOS does not report this, and ignores a second `finishTransaction`. */
function isAcknowledged(purchase: Purchase): boolean {
  return (
    'isAcknowledgedAndroid' in purchase &&
    Boolean(purchase.isAcknowledgedAndroid)
  );
}

export function convertPurchase(purchase: Purchase | undefined): Entitlement {
  const expiresAtMs =
    purchase && 'expirationDateIOS' in purchase
      ? purchase.expirationDateIOS
      : null;
  return createEntitlement(purchase !== undefined, Date.now(), expiresAtMs);
}

/**
 * Google refunds a purchase that is unfinished after three days. A failure does
 * not withhold Pro, and `listProPurchases` retries it.
 */
export function finishPurchase(purchase: Purchase): void {
  finishTransaction({purchase, isConsumable: false}).catch(() => {});
}

export async function listProPurchases(): Promise<Purchase[]> {
  const purchases = (await getAvailablePurchases()).filter(
    ({productId}) => productId === PRO_PRODUCT_ID,
  );
  purchases
    .filter(purchase => isPaid(purchase) && !isAcknowledged(purchase))
    .forEach(finishPurchase);
  return purchases;
}

export async function fetchProduct(productId: string): Promise<Product> {
  const products = await fetchProducts({skus: [productId], type: 'in-app'});
  const product = products?.find(({id}) => id === productId);
  // For a product that it cannot offer, Google Play returns an entry with an empty price.
  if (!product?.displayPrice) {
    throw new CodedError(
      'billing/unreachable',
      `The store returned no price for productId "${productId}"`,
    );
  }
  return {productId, price: product.displayPrice};
}
