import {addLocations, ensureTestLogin} from '@hail/dev/server/testLogins';
import {NORMAN} from '@hail/dev/testing/positions';
import {expect, test} from '../browser/flowTest';
import {addLocationAtDevicePosition, loadLocationNames} from '../browser/locations';
import {getButton, getLocationCard, getTab, getText} from '../browser/locators';

test('acceptance check 1: a new subscriber sees the empty Home and 20 enabled alert types', async ({page, openApp}) => {
  await openApp('subscriber');
  await expect(getText(page, 'Add your first location')).toBeVisible();

  await getTab(page, 'Settings').click();
  await getButton(page, /^Alert Settings/).click();

  await expect(page.getByRole('switch', {name: /^(?!Early hail)/, checked: true})).toHaveCount(20);
});

test('acceptance check 2: saves the 15th location and then disables the add button', async ({page, dev, openApp}) => {
  const positions = Array.from({length: 14}, (_, index) => ({name: `Lot ${index + 1}`, ...NORMAN}));
  await addLocations(dev, await ensureTestLogin(dev, 'subscriber'), positions);
  await openApp('subscriber');

  await addLocationAtDevicePosition(page, 'Lot 15');

  await expect(getLocationCard(page)).toHaveCount(15);
  await expect(getButton(page, 'Add location')).toBeDisabled();
  await expect.poll(() => loadLocationNames(dev, 'subscriber')).toHaveLength(15);
});

test('acceptance check 3: shows "Outside coverage" and saves nothing for a pin in Canada', async ({
  page,
  dev,
  openApp,
}) => {
  await openApp('subscriber');
  await getButton(page, 'Add location').click();

  // The map opens on the contiguous US, so its top left corner is in Canada.
  await page.getByTestId('map').click({position: {x: 100, y: 60}});
  await page.getByLabel('Name').fill('Cabin');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Outside coverage')).toBeVisible();
  expect(await loadLocationNames(dev, 'subscriber')).toEqual([]);
});

test('saves a search result and shows its current conditions', async ({page, openApp}) => {
  await openApp('subscriber');
  await getButton(page, 'Add location').click();

  await page.getByRole('searchbox').fill('wichita ks');
  await getButton(page, 'Wichita, KS').click();
  await getButton(page, 'Save').click();

  await expect(getLocationCard(page, 'Wichita')).toContainText(/\d+°F.*mph/);
});

test('stores the order after a card is dragged to the top', async ({page, dev, openApp}) => {
  await openApp('owner');
  const card = getLocationCard(page, 'Denver lot');
  await card.hover();
  const {width} = await card.boundingBox();
  const firstCardBox = await getLocationCard(page, 'Home').boundingBox();

  await page.mouse.down();
  // The card grows when the long press has started the drag.
  await expect.poll(async () => (await card.boundingBox()).width).toBeGreaterThan(width);
  await page.mouse.move(firstCardBox.x + width / 2, firstCardBox.y + 20, {steps: 20});
  await expect
    .poll(async () => (await getLocationCard(page, 'Home').boundingBox()).y)
    .toBeGreaterThan(firstCardBox.y + 20);
  await page.mouse.up();

  await expect.poll(() => loadLocationNames(dev, 'owner')).toEqual(['Denver lot', 'Home', 'Work']);
});
