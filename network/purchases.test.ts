import {buildUser} from 'dev/app/testing/builders';
import {throwApiError} from 'dev/app/testing/fakeApiRoutes';
import {launchDataLayer} from 'dev/app/testing/launchDataLayer';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {advanceTime, runAndSettle} from 'dev/app/testing/time';
import {useAccessLevel} from 'hooks/useAccessLevel';
import {usePurchasePlan} from 'hooks/usePurchasePlan';
import {useRestorePurchases} from 'hooks/useRestorePurchases';
import {UnconfirmedPurchaseError} from './errors';
import {PURCHASE_RETRY_DELAY_MS} from './purchases';

const VISITOR = buildUser({entitlement: 'none'});
const ROUTE = 'POST /billing/purchases';

function useBillingHooks() {
  return {accessLevel: useAccessLevel(), purchase: usePurchasePlan(), restore: useRestorePurchases()};
}

async function launchApp() {
  const app = await launchDataLayer(createTestPhone({user: VISITOR}), useBillingHooks);
  return {
    ...app,
    purchasePlan: () => runAndSettle(() => app.getHooks().purchase.mutate('yearly')),
    restorePurchases: () => runAndSettle(app.getHooks().restore.mutate),
  };
}

describe('purchase', () => {
  test('passes the user id to the store', async () => {
    const app = await launchApp();
    const purchase = jest.spyOn(app.services.billing, 'purchase');
    await app.purchasePlan();
    expect(purchase).toHaveBeenCalledWith('yearly', VISITOR.id);
  });

  test('is submitted once when the server confirms it', async () => {
    const app = await launchApp();
    await app.purchasePlan();
    expect(app.getHooks()).toMatchObject({accessLevel: 'entitled', purchase: {data: 'purchased'}});
    await app.restart();
    expect(app.api.listRequests(ROUTE)).toHaveLength(1);
  });

  test('grants nothing unless the server does', async () => {
    const app = await launchApp();
    app.api.respond(ROUTE, () => VISITOR);
    await app.purchasePlan();
    expect(app.getHooks()).toMatchObject({accessLevel: 'signedIn', purchase: {data: 'pending'}});
  });

  test('is submitted again at the next launch when the server was unreachable', async () => {
    const app = await launchApp();
    app.api.fault = 'unreachable';
    await app.purchasePlan();
    expect(app.getHooks().purchase.error).toBeInstanceOf(UnconfirmedPurchaseError);
    await app.restart(() => (app.api.fault = null));
    expect(app.getHooks().accessLevel).toBe('entitled');
  });

  test('is retried while the store API does not know it', async () => {
    const app = await launchApp();
    app.api.refuse(ROUTE, 'invalid_purchase');
    await app.purchasePlan();
    app.api.respond(ROUTE, (_, state) => (state.user = buildUser()));
    await advanceTime(PURCHASE_RETRY_DELAY_MS);
    expect(app.getHooks().accessLevel).toBe('entitled');
  });

  test('is reported and finished when it belongs to another account', async () => {
    const app = await launchApp();
    app.api.refuse(ROUTE, 'purchase_belongs_to_another_account');
    await app.purchasePlan();
    expect(app.getHooks().purchase.error.code).toBe('purchase_belongs_to_another_account');
    expect(await app.services.billing.getEntitlement()).toMatchObject([{isFinished: true}]);
  });

  test('is submitted when the store approves it after a pending result', async () => {
    const app = await launchApp();
    await runAndSettle(() => app.services.billing.approvePendingPurchase('yearly', VISITOR.id));
    expect(app.getHooks().accessLevel).toBe('entitled');
  });

  test('is not undone by a GET /me response that predates it', async () => {
    const app = await launchApp();
    let sendResponse;
    app.api.respond('GET /me', () => new Promise(resolve => (sendResponse = resolve)));
    await app.restart();
    await app.purchasePlan();
    await runAndSettle(() => sendResponse(VISITOR));
    expect(app.getHooks().accessLevel).toBe('entitled');
  });
});

describe('restore', () => {
  test('reports a store account without purchases', async () => {
    const app = await launchApp();
    await app.restorePurchases();
    expect(app.getHooks()).toMatchObject({accessLevel: 'signedIn', restore: {data: 'nothingToRestore'}});
  });

  test('succeeds when the server refuses one purchase and accepts the next', async () => {
    const app = await launchApp();
    const refused = await app.services.billing.storeAccount.createPurchase('monthly', VISITOR.id);
    await app.services.billing.storeAccount.createPurchase('yearly', VISITOR.id);
    app.api.respond(ROUTE, ({body}, state) =>
      body.purchaseToken === refused.purchaseToken ? throwApiError('invalid_purchase') : (state.user = buildUser()),
    );
    await app.restorePurchases();
    expect(app.getHooks()).toMatchObject({accessLevel: 'entitled', restore: {data: 'restored'}});
  });

  test('fails, instead of reporting nothing to restore, when the server is unreachable', async () => {
    const app = await launchApp();
    await app.services.billing.storeAccount.createPurchase('monthly', VISITOR.id);
    app.api.fault = 'serverError';
    await app.restorePurchases();
    expect(app.getHooks().restore.isError).toBe(true);
  });
});
