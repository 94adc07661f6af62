import {drainQueues} from '@hail/dev/runJobs';
import {startScenario} from '@hail/dev/server/scenarios';
import {lapseSubscription} from '@hail/dev/server/subscriptions';
import {addLocations, ensureTestLogin} from '@hail/dev/server/testLogins';
import {NORMAN} from '@hail/dev/testing/positions';
import {expect, test} from '../browser/flowTest';
import {getButton, getLocationCard, getTab, getText} from '../browser/locators';

test('opens Home after a purchase', async ({page, openApp}) => {
  await openApp('visitor');

  await getButton(page, 'Subscribe').click();

  await expect(getText(page, 'Add your first location')).toBeVisible();
});

test('shows an error and keeps Home closed when the purchase fails', async ({page, dev, openApp}) => {
  dev.device.updateSettings({billingOutcome: 'fail'});
  await openApp('visitor');

  await getButton(page, 'Subscribe').click();

  await expect(page.getByRole('alert')).toContainText('The store is not available');
  await expect(getTab(page, 'Home')).toBeHidden();
});

test('opens Home after restoring a purchase that the server has not seen', async ({page, dev, openApp}) => {
  await openApp('visitor');
  dev.store.createPurchase(await ensureTestLogin(dev, 'visitor'), 'yearly');

  await getButton(page, 'Restore purchase').click();

  await expect(getText(page, 'Add your first location')).toBeVisible();
});

test('shows the Paywall and sends no push after a lapse', async ({page, dev, openApp}) => {
  const userId = await ensureTestLogin(dev, 'subscriber');
  await addLocations(dev, userId, [{name: 'Farm', ...NORMAN}]);
  await openApp('subscriber');
  await expect(getLocationCard(page, 'Farm')).toBeVisible();

  await lapseSubscription(dev, userId);
  await startScenario(dev, 'tornadoWarning');

  await expect(getText(page, 'Your subscription has ended')).toBeVisible();
  expect(dev.pushSender.attempts).toEqual([]);
});

test('resumes monitoring of the saved locations after resubscribing', async ({page, dev, openApp}) => {
  const userId = await ensureTestLogin(dev, 'subscriber');
  await addLocations(dev, userId, [{name: 'Farm', ...NORMAN}]);
  await lapseSubscription(dev, userId);
  await openApp('subscriber');
  await startScenario(dev, 'tornadoWarning');

  await getButton(page, 'Subscribe').click();
  await expect(getLocationCard(page, 'Farm')).toBeVisible();
  await drainQueues(dev.context);

  expect(dev.pushSender.sentPushes).toMatchObject([{title: 'Tornado Warning'}]);
});
