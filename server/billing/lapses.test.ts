import {addDays, addMinutes} from 'date-fns';
import {expect, vi} from 'vitest';

import {APP_STORE_STATUS} from '@hail/dev/stores/FakeAppStoreApi';
import {
  addAppStorePurchase,
  PERIOD_END,
  postAppStoreNotification,
  runBillingJobs,
  submitPurchase,
  subscribeAccount,
  test,
} from '@hail/dev/stores/storeTest';
import {buildNormanAlert, listPushTitles, publishAlerts} from '@hail/dev/testing/alertSteps';

/** Subscribes `account`, gives it a device and a location, and expires the subscription. */
async function lapseAccount(server, stores, account) {
  const purchase = await subscribeAccount(stores, account);
  await account.registerDevice();
  await account.addLocation();
  await server.drainQueues();
  purchase.status = APP_STORE_STATUS.expired;
  await postAppStoreNotification(server, 'EXPIRED', purchase);
  return purchase;
}

test('sends no push after a lapse', async ({server, stores, visitor}) => {
  await lapseAccount(server, stores, visitor);

  await publishAlerts(server, buildNormanAlert(server));

  expect(listPushTitles(server)).toEqual([]);
});

test('keeps the locations for a resubscription', async ({server, stores, visitor}) => {
  await lapseAccount(server, stores, visitor);

  await subscribeAccount(stores, visitor);

  expect(await visitor.listLocations()).toMatchObject([{name: 'Home'}]);
});

test('pushes an active warning at once after a resubscription', async ({server, stores, visitor}) => {
  await lapseAccount(server, stores, visitor);
  await publishAlerts(server, buildNormanAlert(server));

  await subscribeAccount(stores, visitor);
  await server.drainQueues();

  expect(listPushTitles(server)).toEqual([expect.stringContaining('Tornado Warning')]);
});

test('mails one notice when the expiry is reported repeatedly', async ({server, stores, visitor}) => {
  const purchase = await lapseAccount(server, stores, visitor);
  await runBillingJobs(server);

  await postAppStoreNotification(server, 'EXPIRED', purchase);
  await runBillingJobs(server, addDays(PERIOD_END, 10));

  expect(server.mailer.sentMails).toMatchObject([{to: visitor.email, subject: 'Your hail alerts are paused'}]);
});

test('mails another notice after a second lapse', async ({server, stores, visitor}) => {
  await lapseAccount(server, stores, visitor);
  await runBillingJobs(server);

  await lapseAccount(server, stores, visitor);
  await runBillingJobs(server);

  expect(server.mailer.sentMails).toHaveLength(2);
});

test('mails no notice when the user resubscribed before it was sent', async ({server, stores, visitor}) => {
  await lapseAccount(server, stores, visitor);
  await subscribeAccount(stores, visitor);

  await runBillingJobs(server);

  expect(server.mailer.sentMails).toEqual([]);
});

test('mails no notice to a visitor who restores an expired purchase', async ({server, stores, visitor}) => {
  await submitPurchase(visitor, addAppStorePurchase(stores, visitor, {status: APP_STORE_STATUS.expired}));

  await runBillingJobs(server);

  expect(server.mailer.sentMails).toEqual([]);
});

test('mails the notice when the entitlement expires without a store response', async ({server, stores, visitor}) => {
  await subscribeAccount(stores, visitor);
  stores.nextResponses.push({status: 403});

  await runBillingJobs(server, addDays(PERIOD_END, 3));

  expect(server.mailer.sentMails).toHaveLength(1);
});

test('retries a failed notice after a minute', async ({server, stores, visitor}) => {
  await lapseAccount(server, stores, visitor);
  server.mailer.isFailing = true;
  await runBillingJobs(server);
  server.mailer.isFailing = false;

  await runBillingJobs(server, addMinutes(server.clock.now, 1));

  expect(server.mailer.sentMails).toHaveLength(1);
});

test('discards a notice after 13 failed attempts', async ({server, stores, visitor}) => {
  await lapseAccount(server, stores, visitor);
  server.mailer.isFailing = true;
  const sendMail = vi.spyOn(server.mailer, 'send');

  for (let runCount = 0; runCount < 15; runCount++) {
    await runBillingJobs(server, addDays(server.clock.now, 3));
  }

  expect(sendMail).toHaveBeenCalledTimes(13);
});
