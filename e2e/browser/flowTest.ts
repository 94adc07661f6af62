import {expect as playwrightExpect, type Browser, type Page} from '@playwright/test';

import type {TestLogin} from '@hail/dev/control/schemas';
import {buildPreviewUrl} from '@hail/dev/server/devServer';
import {test as devServerTest} from '@hail/dev/server/devServerTest';
import {signInTestLogin} from '@hail/dev/server/testLogins';
import {ACTION_TIMEOUT_MS, launchChromium, openPage} from './chromium';

interface FlowFixtures {
  browser: Browser;
  page: Page;
  /** Opens a new installation of the app in `page`, signed in as `login` if given. */
  openApp: (login?: TestLogin) => Promise<void>;
}

export const expect = playwrightExpect.configure({timeout: ACTION_TIMEOUT_MS});

/** Vitest's `test` with a dev server and a Chromium page. An uncaught error in the page fails the test. */
export const test = devServerTest.extend<FlowFixtures>({
  browser: [
    async ({}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
    {scope: 'file'},
  ],
  page: async ({browser}, provide) => {
    const page = await openPage(browser);
    await provide(page);
    const pageErrors = await page.pageErrors({filter: 'all'});
    await page.close();
    expect(pageErrors).toEqual([]);
  },
  openApp: ({devServer, appOrigin, page}, provide) =>
    provide(async login => {
      if (login !== undefined) {
        await signInTestLogin(devServer.dev, login);
      }
      await page.goto(buildPreviewUrl(appOrigin, devServer.url));
    }),
});
