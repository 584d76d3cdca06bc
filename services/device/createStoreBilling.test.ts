import {PRO_PRODUCT_ID} from '../../domain/entitlement/entitlement';
import {
  applePurchase,
  createStoreError,
  emitPurchase,
  googlePurchase,
  iap,
  pendingPurchase,
  refundedPurchase,
  resetIapLibrary,
} from '../../test/fakes/mockIapLibrary';
import {createStoreBilling} from './createStoreBilling';

let billing;

beforeEach(() => {
  resetIapLibrary();
  billing = createStoreBilling();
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
