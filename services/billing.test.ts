import {Platform} from 'react-native';

import {createBillingService} from './billing';
import {BillingError} from './BillingError';

const store = {ios: 'appStore', android: 'googlePlay'}[Platform.OS];

function createNativeModule({products = [], purchases = [], purchaseResult} = {}) {
  return {
    getProducts: jest.fn(async () => products),
    getPurchases: jest.fn(async () => purchases),
    purchaseProduct: jest.fn(async () => purchaseResult),
    syncPurchases: jest.fn(async () => undefined),
  };
}

test('lists the monthly and then the yearly plan at the store prices', async () => {
  const products = [
    {productId: 'hail_alert_yearly', displayPrice: '24,99 €'},
    {productId: 'hail_alert_monthly', displayPrice: '2,99 €'},
  ];
  expect(await createBillingService(createNativeModule({products})).getPlans()).toEqual([
    {id: 'monthly', displayPrice: '2,99 €'},
    {id: 'yearly', displayPrice: '24,99 €'},
  ]);
});

test('rejects with BillingError when the store offers no product', async () => {
  await expect(createBillingService(createNativeModule()).getPlans()).rejects.toThrow(BillingError);
});

test('buys the product of a plan for an account and leaves the purchase unfinished', async () => {
  const nativeModule = createNativeModule({purchaseResult: {status: 'purchased', purchaseToken: '42'}});
  const result = await createBillingService(nativeModule).purchase('yearly', 'account-id');
  expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('hail_alert_yearly', 'account-id');
  expect(result).toEqual({status: 'purchased', purchase: {store, purchaseToken: '42', isFinished: false}});
});

test.each(['cancelled', 'pending'])('returns the purchase status %s', async status => {
  const billing = createBillingService(createNativeModule({purchaseResult: {status}}));
  expect(await billing.purchase('monthly', 'account-id')).toEqual({status});
});

test.each([
  ['active', 'purchased', 0],
  ['pending', 'pending', 0],
  ['ended', 'cancelled', 1],
])('with an earlier %s purchase, returns %s after %i payment sheets', async (state, status, sheetCount) => {
  const purchases = [{purchaseToken: '1', state, isFinished: false}];
  const nativeModule = createNativeModule({purchases, purchaseResult: {status: 'cancelled'}});
  expect(await createBillingService(nativeModule).purchase('yearly', 'account-id')).toMatchObject({status});
  expect(nativeModule.purchaseProduct).toHaveBeenCalledTimes(sheetCount);
});

test('converts a native failure to BillingError', async () => {
  const nativeModule = createNativeModule();
  nativeModule.purchaseProduct.mockRejectedValueOnce(new Error('responseCode 2'));
  await expect(createBillingService(nativeModule).purchase('monthly', 'account-id')).rejects.toThrow(BillingError);
});

test('leaves pending purchases out of the entitlement', async () => {
  const purchases = [
    {purchaseToken: '1', state: 'pending', isFinished: false},
    {purchaseToken: '2', state: 'active', isFinished: true},
  ];
  const billing = createBillingService(createNativeModule({purchases}));
  expect(await billing.getEntitlement()).toEqual([{store, purchaseToken: '2', isFinished: true}]);
});

test('synchronizes with the store, which can prompt, only on restore', async () => {
  const nativeModule = createNativeModule();
  await createBillingService(nativeModule).getEntitlement();
  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  await createBillingService(nativeModule).restore();
  expect(nativeModule.syncPurchases).toHaveBeenCalled();
});
