import {
  ErrorCode,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'react-native-iap';
import {
  PRO_PRODUCT_ID,
  type Entitlement,
} from '../../domain/entitlement/entitlement';
import {CodedError} from '../../domain/errors';
import type {Billing, PurchaseOutcome} from '../Billing';
import {convertStoreError, getStoreErrorCode} from './storeErrors';
import {
  convertPurchase,
  fetchProduct,
  finishPurchase,
  isPaid,
  listProPurchases,
} from './storePurchases';

type PurchaseCall = {
  resolve(outcome: PurchaseOutcome): void;
  reject(error: unknown): void;
};

/** Connects before each call, because Google Play drops the connection without an event. */
async function callStore<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    if (!(await initConnection())) {
      throw new CodedError(
        'billing/restricted',
        'initConnection returned false: iOS does not allow payments',
      );
    }
    return await operation();
  } catch (error) {
    throw convertStoreError(error);
  }
}

/** The stores report several ordinary outcomes as errors. Rethrows any other `error`. */
async function resolvePurchaseError(error: unknown): Promise<PurchaseOutcome> {
  switch (getStoreErrorCode(error)) {
    case ErrorCode.UserCancelled:
      return {status: 'cancelled'};
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return {status: 'pending'};
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase: {
      const purchases = await listProPurchases();
      const purchase = purchases.find(isPaid);
      if (purchase) {
        return {status: 'purchased', entitlement: convertPurchase(purchase)};
      }
      if (purchases.some(({purchaseState}) => purchaseState === 'pending')) {
        return {status: 'pending'};
      }
    }
  }
  throw error;
}

/**
 * Gives a retry the result of the call that is still running. iOS would queue a second
 * call and show its sheet after the first has closed, and Google Play would fail both.
 */
function shareRunningCall<Args extends unknown[], Result>(
  startCall: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  let runningCall: Promise<Result> | null = null;
  return (...args) =>
    (runningCall ??= startCall(...args).finally(() => {
      runningCall = null;
    }));
}

/** Create it once, at launch, so that it listens before the first connection delivers unfinished transactions. */
export function createStoreBilling(): Billing {
  const listeners: ((entitlement: Entitlement) => void)[] = [];
  /** The outcome of `requestPurchase` arrives as an event. */
  let purchaseCall: PurchaseCall | undefined;
  /** A purchase from an event that no list has contained yet. The list can be updated later than the event. */
  let unlistedPurchase: Purchase | undefined;

  function handlePurchase(purchase: Purchase): void {
    if (purchase.productId !== PRO_PRODUCT_ID) {
      return;
    }
    if (!isPaid(purchase)) {
      purchaseCall?.resolve({status: 'pending'});
      return;
    }
    unlistedPurchase = purchase;
    finishPurchase(purchase);
    const entitlement = convertPurchase(purchase);
    listeners.forEach(listener => listener(entitlement));
    purchaseCall?.resolve({status: 'purchased', entitlement});
  }

  // Buying an owned product repeats a transaction id, which the default filter would drop.
  purchaseUpdatedListener(handlePurchase, {dedupeTransactionIOS: false});
  purchaseErrorListener(error => purchaseCall?.reject(error));

  function waitForPurchase(productId: string): Promise<PurchaseOutcome> {
    return new Promise((resolve, reject) => {
      purchaseCall = {resolve, reject};
      requestPurchase({
        type: 'in-app',
        request: {apple: {sku: productId}, google: {skus: [productId]}},
      }).catch(reject);
    });
  }

  /** The library has no event for a refund, which shows only as a list without the purchase. */
  async function queryEntitlement(): Promise<Entitlement> {
    const listedPurchase = (await listProPurchases()).find(isPaid);
    if (listedPurchase) {
      unlistedPurchase = undefined;
      return convertPurchase(listedPurchase);
    }
    // The list comes from a local cache, which can be empty behind a captive portal. The product query needs the server.
    await fetchProduct(PRO_PRODUCT_ID);
    return convertPurchase(unlistedPurchase);
  }

  return {
    getProduct: productId => callStore(() => fetchProduct(productId)),
    purchase: shareRunningCall(productId =>
      callStore(() => waitForPurchase(productId).catch(resolvePurchaseError)),
    ),
    restore: shareRunningCall(() =>
      callStore(async () => {
        await restorePurchases();
        return queryEntitlement();
      }),
    ),
    getEntitlement: () => callStore(queryEntitlement),
    addEntitlementListener(listener) {
      listeners.push(listener);
    },
  };
}
