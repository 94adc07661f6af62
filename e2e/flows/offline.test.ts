import {expect, test} from '../browser/flowTest';
import {addLocationAtDevicePosition, loadLocationNames} from '../browser/locations';
import {getButton, getLocationCard, getText} from '../browser/locators';

const OWNER_LOCATION_COUNT = 3;

function countStoredForecasts() {
  return Object.values(localStorage)
    .join()
    .match(/"hourly"/g)?.length;
}

async function restartInAirplaneMode(page, dev) {
  await expect.poll(() => page.evaluate(countStoredForecasts)).toBe(OWNER_LOCATION_COUNT);
  dev.device.updateSettings({isOffline: true});
  await page.reload();
}

test('acceptance check 11: shows a cached forecast with "Last updated" in airplane mode', async ({
  page,
  dev,
  openApp,
}) => {
  await openApp('owner');
  await restartInAirplaneMode(page, dev);

  await getLocationCard(page, 'Work').click();

  await expect(page.getByTestId('hourly-row').first()).toContainText('°F');
  await expect(getText(page, /Last updated .*\d+:\d\d/)).toBeInViewport();
});

test('replays offline edits after a restart and a reconnection', async ({page, dev, openApp}) => {
  await openApp('owner');
  await restartInAirplaneMode(page, dev);
  await getLocationCard(page, 'Work').click();
  await getButton(page, 'Edit location').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete location').click();
  await addLocationAtDevicePosition(page, 'Barn');
  await expect(getLocationCard(page, 'Barn')).toContainText('Not monitored yet');

  await page.reload();
  dev.device.updateSettings({isOffline: false});

  await expect(getLocationCard(page, 'Barn')).toContainText('None');
  expect(await loadLocationNames(dev, 'owner')).toEqual(['Home', 'Denver lot', 'Barn']);
});
