import * as iapLibrary from 'react-native-iap';
import {PRO_PRODUCT_ID} from '../../domain/entitlement/entitlement';

// Import this module before the code under test, so that the mocks apply to that code too.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap', () => {
  const {ErrorCode, parseErrorStringToJsonObj} =
    jest.requireActual('react-native-iap');
  return {
    ErrorCode,
    parseErrorStringToJsonObj,
    initConnection: jest.fn(),
    fetchProducts: jest.fn(),
    getAvailablePurchases: jest.fn(),
    requestPurchase: jest.fn(),
    restorePurchases: jest.fn(),
    finishTransaction: jest.fn(),
    purchaseUpdatedListener: jest.fn(),
    purchaseErrorListener: jest.fn(),
  };
});

export const iap = iapLibrary;

export const applePurchase = {
  id: '2000000123',
  productId: PRO_PRODUCT_ID,
  store: 'apple',
  purchaseState: 'purchased',
  expirationDateIOS: null,
  revocationDateIOS: null,
};
export const refundedPurchase = {
  ...applePurchase,
  revocationDateIOS: 1_799_000_000_000,
};
export const googlePurchase = {
  id: 'GPA.3300-1234',
  productId: PRO_PRODUCT_ID,
  store: 'google',
  purchaseState: 'purchased',
  purchaseToken: 'token',
  isAcknowledgedAndroid: false,
};
export const pendingPurchase = {...googlePurchase, purchaseState: 'pending'};

export const createStoreError = code =>
  Object.assign(new Error('Store failure'), {code});
export const emitPurchase = purchase =>
  iap.purchaseUpdatedListener.mock.calls[0][0](purchase);
export const emitError = code =>
  iap.purchaseErrorListener.mock.calls[0][0]({code, message: 'Store failure'});

/** Leaves a reachable store that sells Pro and lists no purchase. */
export function resetIapLibrary() {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([
    {id: PRO_PRODUCT_ID, displayPrice: '9,99 €', price: 9.99, type: 'in-app'},
  ]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.finishTransaction.mockResolvedValue(undefined);
}
