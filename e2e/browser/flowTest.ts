import {expect as playwrightExpect, type Browser, type Page} from '@playwright/test';

import type {TestLogin} from '@hail/dev/control/schemas';
import type {DevContext} from '@hail/dev/server/devContext';
import {buildPreviewUrl} from '@hail/dev/server/devServer';
import {test as devServerTest} from '@hail/dev/server/devServerTest';
import {signInTestLogin} from '@hail/dev/server/testLogins';
import {ACTION_TIMEOUT_MS, launchChromium, openPage} from './chromium';

interface FlowFixtures {
  browser: Browser;
  page: Page;
  /** Opens the app in `page`. With `login`, resolves when the app is signed in and can receive pushes. */
  openApp: (login?: TestLogin) => Promise<void>;
}

export const expect = playwrightExpect.configure({timeout: ACTION_TIMEOUT_MS});

async function waitForDeviceRegistration({context}: DevContext): Promise<void> {
  await expect
    .poll(() => context.database.selectFrom('devices').select('id').execute(), {intervals: [50]})
    .toHaveLength(1);
}

/** Vitest's `test` with a dev server and a Chromium page. An uncaught error in the page fails the test. */
export const test = devServerTest.extend<FlowFixtures>({
  browser: [
    async ({}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
    {scope: 'worker'},
  ],
  page: async ({browser, task}, provide) => {
    const page = await openPage(browser);
    await provide(page);
    if (task.result?.state === 'fail') {
      console.error(`The page at the failure:\n${await page.locator('body').ariaSnapshot()}`);
    }
    const pageErrors = await page.pageErrors({filter: 'all'});
    await page.close();
    expect(pageErrors).toEqual([]);
  },
  openApp: ({devServer, dev, appOrigin, page}, provide) =>
    provide(async login => {
      await page.goto(buildPreviewUrl(appOrigin, devServer.url));
      if (login !== undefined) {
        await signInTestLogin(dev, login);
        await waitForDeviceRegistration(dev);
      }
    }),
});
