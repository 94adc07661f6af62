import type {Page} from '@playwright/test';

import type {TestLogin} from '@hail/dev/control/schemas';
import type {DevContext} from '@hail/dev/server/devContext';
import {ensureTestLogin} from '@hail/dev/server/testLogins';
import {loadLocations} from '@hail/server/locations/locationStore';
import {getButton} from './locators';

/** Starts on Home. */
export async function addLocationAtDevicePosition(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add location').click();
  await getButton(page, 'Use my location').click();
  await page.getByLabel('Name').fill(name);
  await getButton(page, 'Save').click();
}

/** Returns the names that the server has stored for `login`, in their order. */
export async function loadLocationNames(dev: DevContext, login: TestLogin): Promise<string[]> {
  const locations = await loadLocations(dev.context.database, await ensureTestLogin(dev, login));
  return locations.map(location => location.name);
}
