import {runCycle} from '@hail/dev/runJobs';
import {updateServerFaults} from '@hail/dev/server/faults';
import {startScenario} from '@hail/dev/server/scenarios';
import {expect, test} from '../browser/flowTest';
import {getButton, getLocationCard, getText} from '../browser/locators';

/** Removes the differences that reflowing an NWS text introduces: white space, punctuation and letter case. */
function extractLetters(text) {
  return text.toLowerCase().replace(/[^a-z]/g, '');
}

test('acceptance check 4: a tap on the one tornado push opens the full description', async ({page, dev, openApp}) => {
  await openApp('owner');

  await startScenario(dev, 'tornadoWarning');
  expect(dev.pushSender.sentPushes).toMatchObject([{title: 'Tornado Warning'}]);
  dev.device.enqueueEvent({type: 'tap', data: dev.pushSender.sentPushes[0].data});

  await expect(getButton(page, 'Show on radar')).toBeVisible();
  const {description} = dev.noaa.alerts.features[0].properties;
  expect(extractLetters(await page.locator('body').innerText())).toContain(extractLetters(description));
});

test('acceptance check 5: a second cycle sends no duplicate push', async ({dev, openApp}) => {
  await openApp('owner');
  await startScenario(dev, 'tornadoWarning');

  await runCycle(dev.context);

  expect(dev.pushSender.attempts).toHaveLength(1);
});

test('acceptance check 6: 45% hail within 2 hours shows Imminent and sends a push', async ({page, dev, openApp}) => {
  await openApp('owner');
  await expect(getLocationCard(page, 'Home')).toContainText('None');

  await startScenario(dev, 'hailForecast');

  await expect(getLocationCard(page, 'Home')).toContainText('Imminent');
  expect(dev.pushSender.sentPushes).toMatchObject([{body: expect.stringContaining('45% chance of hail')}]);
});

test('acceptance check 7: rotation replaces 48 hourly rows with 7 daily rows', async ({page, openApp}) => {
  // A fixed time keeps the first hour from elapsing, and a tall viewport makes the list render every row.
  await page.clock.setFixedTime(new Date());
  await page.setViewportSize({width: 390, height: 3200});
  await openApp('owner');
  await getLocationCard(page, 'Home').click();
  await expect(page.getByTestId('hourly-row')).toHaveCount(48);

  await page.setViewportSize({width: 844, height: 390});

  await expect(page.getByTestId('daily-row')).toHaveCount(7);
  await expect(page.getByTestId('hourly-row')).toHaveCount(0);
});

test('acceptance check 10: the silent-alerts banner opens the system settings', async ({page, dev, openApp}) => {
  dev.device.updateSettings({isPushPermissionDenied: true});
  await openApp('owner');
  const banner = getButton(page, 'Alerts are silent — enable notifications');

  await banner.click();

  // The simulated system settings grant the permission.
  await expect(banner).toBeHidden();
  expect(dev.device.settings.isPushPermissionDenied).toBe(false);
});

test('shows no all-clear while NOAA data is stale', async ({page, dev, openApp}) => {
  await openApp('owner');
  await expect(getLocationCard(page, 'Home')).toContainText('None');

  await updateServerFaults(dev, {isNoaaDown: true});

  await expect(getLocationCard(page, 'Home')).toContainText('hail can’t be ruled out');
  await expect(getText(page, /^None$/)).toHaveCount(0);
});
