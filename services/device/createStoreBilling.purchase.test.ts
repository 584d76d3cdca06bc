import {PRO_PRODUCT_ID} from '../../domain/entitlement/entitlement';
import {
  applePurchase,
  createStoreError,
  emitError,
  emitPurchase,
  googlePurchase,
  iap,
  pendingPurchase,
  resetIapLibrary,
} from '../../test/fakes/mockIapLibrary';
import {createStoreBilling} from './createStoreBilling';

let billing;

beforeEach(() => {
  resetIapLibrary();
  billing = createStoreBilling();
});

/** `requestPurchase` resolves with an empty list, and the outcome follows as an event. */
function purchaseWithEvent(emitEvent) {
  iap.requestPurchase.mockImplementationOnce(async () => {
    setImmediate(emitEvent);
    return [];
  });
  return billing.purchase(PRO_PRODUCT_ID);
}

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

test('a transaction outside a call unlocks Pro', () => {
  const listener = jest.fn();
  billing.addEntitlementListener(listener);
  emitPurchase(googlePurchase);
  expect(listener.mock.calls).toMatchObject([[{isPro: true}]]);
});
