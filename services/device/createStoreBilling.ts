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
import type {Billing, PurchaseOutcome} from '../Billing';
import {convertStoreError, getStoreErrorCode} from './storeErrors';
import {
  convertPurchase,
  fetchProduct,
  finishPurchase,
  isPaid,
  isRefunded,
  listProPurchases,
  queryEntitlement,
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
    await initConnection();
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

/** Create it once, at launch, so that it listens before the first connection delivers unfinished transactions. */
export function createStoreBilling(): Billing {
  const listeners: ((entitlement: Entitlement) => void)[] = [];
  // The outcome of `requestPurchase` arrives as an event. A retry after a timeout adds a second call.
  const openCalls: PurchaseCall[] = [];

  function emitEntitlement(entitlement: Entitlement): void {
    listeners.forEach(listener => listener(entitlement));
  }

  function resolveOpenCalls(outcome: PurchaseOutcome): void {
    openCalls.splice(0).forEach(call => call.resolve(outcome));
  }

  function rejectOpenCalls(error: unknown): void {
    openCalls.splice(0).forEach(call => call.reject(error));
  }

  function handlePurchase(purchase: Purchase): void {
    if (purchase.productId !== PRO_PRODUCT_ID) {
      return;
    }
    if (isPaid(purchase)) {
      const entitlement = convertPurchase(purchase);
      finishPurchase(purchase);
      emitEntitlement(entitlement);
      resolveOpenCalls({status: 'purchased', entitlement});
    } else if (isRefunded(purchase)) {
      finishPurchase(purchase);
      // The user can have bought Pro again. If the query fails, the next verification finds the refund.
      listProPurchases().then(
        purchases => emitEntitlement(convertPurchase(purchases.find(isPaid))),
        () => {},
      );
    } else if (purchase.purchaseState === 'pending') {
      resolveOpenCalls({status: 'pending'});
    }
  }

  // A refund, and buying an owned product, repeat a transaction id that the default filter would drop.
  purchaseUpdatedListener(handlePurchase, {dedupeTransactionIOS: false});
  purchaseErrorListener(rejectOpenCalls);

  function waitForPurchase(productId: string): Promise<PurchaseOutcome> {
    return new Promise((resolve, reject) => {
      openCalls.push({resolve, reject});
      requestPurchase({
        type: 'in-app',
        request: {apple: {sku: productId}, google: {skus: [productId]}},
      }).catch(rejectOpenCalls);
    });
  }

  return {
    getProduct: productId => callStore(() => fetchProduct(productId)),
    purchase: productId =>
      callStore(() => waitForPurchase(productId).catch(resolvePurchaseError)),
    restore: () =>
      callStore(async () => {
        await restorePurchases();
        return queryEntitlement();
      }),
    getEntitlement: () => callStore(queryEntitlement),
    addEntitlementListener(listener) {
      listeners.push(listener);
    },
  };
}
