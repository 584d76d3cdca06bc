import * as iap from 'react-native-iap';
import {PRO_PRODUCT_ID} from '../../domain/entitlement/entitlement';
import {createStoreBilling} from './createStoreBilling';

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

const applePurchase = {
  id: '2000000123',
  productId: PRO_PRODUCT_ID,
  store: 'apple',
  purchaseState: 'purchased',
  expirationDateIOS: null,
  revocationDateIOS: null,
};
const refundedPurchase = {
  ...applePurchase,
  revocationDateIOS: 1_799_000_000_000,
};
const googlePurchase = {
  id: 'GPA.3300-1234',
  productId: PRO_PRODUCT_ID,
  store: 'google',
  purchaseState: 'purchased',
  purchaseToken: 'token',
  isAcknowledgedAndroid: false,
};
const pendingPurchase = {...googlePurchase, purchaseState: 'pending'};

const createStoreError = code =>
  Object.assign(new Error('Store failure'), {code});
const emitPurchase = purchase =>
  iap.purchaseUpdatedListener.mock.calls[0][0](purchase);
const emitError = code =>
  iap.purchaseErrorListener.mock.calls[0][0]({code, message: 'Store failure'});

let billing;
let listener;

/** `requestPurchase` resolves with an empty list, and the outcome follows as an event. */
function purchaseWithEvent(emitEvent) {
  iap.requestPurchase.mockImplementationOnce(async () => {
    setImmediate(emitEvent);
    return [];
  });
  return billing.purchase(PRO_PRODUCT_ID);
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([
    {id: PRO_PRODUCT_ID, displayPrice: '9,99 €', price: 9.99, type: 'in-app'},
  ]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.finishTransaction.mockResolvedValue(undefined);
  listener = jest.fn();
  billing = createStoreBilling();
  billing.addEntitlementListener(listener);
});

describe('getProduct', () => {
  test("returns the store's price text", async () => {
    expect(await billing.getProduct(PRO_PRODUCT_ID)).toEqual({
      productId: PRO_PRODUCT_ID,
      price: '9,99 €',
    });
  });

  test('treats an empty list as unreachable', async () => {
    iap.fetchProducts.mockResolvedValue([]);
    await expect(billing.getProduct(PRO_PRODUCT_ID)).rejects.toMatchObject({
      code: 'billing/unreachable',
    });
  });

  test('treats an entry without a price as unreachable', async () => {
    iap.fetchProducts.mockResolvedValue([
      {id: PRO_PRODUCT_ID, displayPrice: '', productStatusAndroid: 'not-found'},
    ]);
    await expect(billing.getProduct(PRO_PRODUCT_ID)).rejects.toMatchObject({
      code: 'billing/unreachable',
    });
  });

  test('connects again after a failed connection', async () => {
    iap.initConnection.mockRejectedValueOnce(
      createStoreError('init-connection'),
    );
    await expect(billing.getProduct(PRO_PRODUCT_ID)).rejects.toMatchObject({
      code: 'billing/unreachable',
    });
    await billing.getProduct(PRO_PRODUCT_ID);
    expect(iap.initConnection).toHaveBeenCalledTimes(2);
  });
});

describe('purchase', () => {
  test.each([applePurchase, googlePurchase])(
    'from $store unlocks Pro',
    async purchase => {
      expect(
        await purchaseWithEvent(() => emitPurchase(purchase)),
      ).toMatchObject({
        status: 'purchased',
        entitlement: {isPro: true, expiresAt: null},
      });
    },
  );

  test('is finished as a non-consumable', async () => {
    await purchaseWithEvent(() => emitPurchase(googlePurchase));
    expect(iap.finishTransaction).toHaveBeenCalledWith({
      purchase: googlePurchase,
      isConsumable: false,
    });
  });

  test('unlocks Pro even if finishing fails', async () => {
    iap.finishTransaction.mockRejectedValue(createStoreError('network-error'));
    const outcome = await purchaseWithEvent(() => emitPurchase(googlePurchase));
    expect(outcome.status).toBe('purchased');
  });

  test('that is pending is not finished', async () => {
    const outcome = await purchaseWithEvent(() =>
      emitPurchase(pendingPurchase),
    );
    expect(outcome).toEqual({status: 'pending'});
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
  ])('with the error %s is %s', async (code, status) => {
    expect(await purchaseWithEvent(() => emitError(code))).toEqual({status});
  });

  test.each([
    ['network-error', 'billing/unreachable'],
    ['service-disconnected', 'billing/unreachable'],
    ['billing-unavailable', 'billing/refused'],
    ['already-owned', 'billing/refused'],
  ])(
    'with the error %s and no purchase rejects with %s',
    async (storeCode, code) => {
      await expect(
        purchaseWithEvent(() => emitError(storeCode)),
      ).rejects.toMatchObject({code});
    },
  );

  test.each([
    [googlePurchase, 'purchased'],
    [pendingPurchase, 'pending'],
  ])(
    'of an owned product follows the listed purchase (%#)',
    async (purchase, status) => {
      iap.getAvailablePurchases.mockResolvedValue([purchase]);
      expect(
        await purchaseWithEvent(() => emitError('already-owned')),
      ).toMatchObject({status});
    },
  );

  test('rejects if the request itself fails', async () => {
    iap.requestPurchase.mockRejectedValue(createStoreError('developer-error'));
    await expect(billing.purchase(PRO_PRODUCT_ID)).rejects.toMatchObject({
      code: 'billing/refused',
    });
  });

  test('and its retry share one store sheet', async () => {
    const outcomes = await Promise.all([
      purchaseWithEvent(() => emitError('user-cancelled')),
      billing.purchase(PRO_PRODUCT_ID),
    ]);
    expect(outcomes).toEqual([{status: 'cancelled'}, {status: 'cancelled'}]);
    expect(iap.requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('can be repeated after a failure', async () => {
    await purchaseWithEvent(() => emitError('network-error')).catch(() => {});
    const outcome = await purchaseWithEvent(() => emitPurchase(applePurchase));
    expect(outcome.status).toBe('purchased');
  });
});

describe('getEntitlement', () => {
  test.each([
    ['a paid purchase', applePurchase, true],
    ['a pending purchase', pendingPurchase, false],
    ['a refunded purchase', refundedPurchase, false],
    [
      'another product',
      {...applePurchase, productId: 'app.bothways.tip'},
      false,
    ],
  ])('with %s', async (_name, purchase, isPro) => {
    iap.getAvailablePurchases.mockResolvedValue([purchase]);
    expect(await billing.getEntitlement()).toMatchObject({isPro});
  });

  test('reports an expiry', async () => {
    const expiresAt = '2027-02-01T00:00:00.000Z';
    iap.getAvailablePurchases.mockResolvedValue([
      {...applePurchase, expirationDateIOS: Date.parse(expiresAt)},
    ]);
    expect(await billing.getEntitlement()).toMatchObject({expiresAt});
  });

  test.each([
    ['an unacknowledged purchase', googlePurchase, 1],
    [
      'an acknowledged purchase',
      {...googlePurchase, isAcknowledgedAndroid: true},
      0,
    ],
    ['a pending purchase', pendingPurchase, 0],
    ['an iOS purchase', applePurchase, 1],
  ])('finishes %s as needed', async (_name, purchase, callCount) => {
    iap.getAvailablePurchases.mockResolvedValue([purchase]);
    await billing.getEntitlement();
    expect(iap.finishTransaction).toHaveBeenCalledTimes(callCount);
  });

  test('keeps a new purchase that the list does not contain yet', async () => {
    emitPurchase(applePurchase);
    expect(await billing.getEntitlement()).toMatchObject({isPro: true});
  });

  test('finds the refund of a new purchase', async () => {
    emitPurchase(applePurchase);
    iap.getAvailablePurchases.mockResolvedValueOnce([applePurchase]);
    await billing.getEntitlement();
    expect(await billing.getEntitlement()).toMatchObject({isPro: false});
  });

  test('reports that the phone blocks in-app purchases', async () => {
    iap.initConnection.mockResolvedValue(false);
    await expect(billing.getEntitlement()).rejects.toMatchObject({
      code: 'billing/restricted',
    });
  });

  test('does not trust an empty list while the server is unreachable', async () => {
    iap.fetchProducts.mockRejectedValue(createStoreError('network-error'));
    await expect(billing.getEntitlement()).rejects.toMatchObject({
      code: 'billing/unreachable',
    });
  });

  test('reads an error code from a JSON message', async () => {
    iap.getAvailablePurchases.mockRejectedValue(
      new Error('{"code":"service-error","message":"Unavailable"}'),
    );
    await expect(billing.getEntitlement()).rejects.toMatchObject({
      code: 'billing/unreachable',
    });
  });

  test('never prompts for sign-in', async () => {
    await billing.getEntitlement();
    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('lists the purchases after synchronizing', async () => {
    iap.restorePurchases.mockImplementation(async () => {
      iap.getAvailablePurchases.mockResolvedValue([applePurchase]);
    });
    expect(await billing.restore()).toMatchObject({isPro: true});
  });

  test('and its retry share one sign-in prompt', async () => {
    await Promise.all([billing.restore(), billing.restore()]);
    expect(iap.restorePurchases).toHaveBeenCalledTimes(1);
  });

  test('reports a declined sign-in', async () => {
    iap.restorePurchases.mockRejectedValue(createStoreError('user-cancelled'));
    await expect(billing.restore()).rejects.toMatchObject({
      code: 'billing/cancelled',
    });
  });
});

test('a transaction outside a call unlocks Pro', () => {
  emitPurchase(googlePurchase);
  expect(listener.mock.calls).toMatchObject([[{isPro: true}]]);
});
