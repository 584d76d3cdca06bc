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

export function isRefunded(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
}

export function isPaid(purchase: Purchase): boolean {
  return purchase.purchaseState === 'purchased' && !isRefunded(purchase);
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
 * not withhold Pro: iOS replays the transaction at launch, and
 * `listProPurchases` retries on Android.
 */
export function finishPurchase(purchase: Purchase): void {
  finishTransaction({purchase, isConsumable: false}).catch(() => {});
}

export async function listProPurchases(): Promise<Purchase[]> {
  const purchases = (await getAvailablePurchases()).filter(
    ({productId}) => productId === PRO_PRODUCT_ID,
  );
  purchases
    .filter(isPaid)
    .filter(
      purchase =>
        'isAcknowledgedAndroid' in purchase && !purchase.isAcknowledgedAndroid,
    )
    .forEach(finishPurchase);
  return purchases;
}

export async function fetchProduct(productId: string): Promise<Product> {
  const products = await fetchProducts({skus: [productId], type: 'in-app'});
  const product = products?.find(({id}) => id === productId);
  if (!product) {
    throw new CodedError(
      'billing/unreachable',
      `The store returned no product for productId "${productId}"`,
    );
  }
  return {productId, price: product.displayPrice};
}

export async function queryEntitlement(): Promise<Entitlement> {
  const purchase = (await listProPurchases()).find(isPaid);
  if (!purchase) {
    // The list comes from a local cache, which can be empty behind a captive portal. The product query needs the server.
    await fetchProduct(PRO_PRODUCT_ID);
  }
  return convertPurchase(purchase);
}
