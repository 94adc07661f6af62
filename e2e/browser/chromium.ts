import {chromium, type Browser, type BrowserContextOptions, type Page} from '@playwright/test';
import which from 'which';

import {SECOND_MS} from '@hail/common/durations';
import {StartupError} from '@hail/server/environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const ACTION_TIMEOUT_MS = 30 * SECOND_MS;

/** Returns the path of the executable. Throws a StartupError that states the fix. */
function findChromium(): string {
  const {CHROMIUM_PATH} = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES)
    .map(name => which.sync(name, {nothrow: true}))
    .find(candidate => candidate !== null);
  if (executablePath === undefined) {
    const cause = CHROMIUM_PATH ? `CHROMIUM_PATH ${CHROMIUM_PATH} is not an executable` : 'Chromium is not on PATH';
    throw new StartupError(`${cause}. Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.`);
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic']});
}

/** Opens a page with empty storage, a phone's size and the time zone of the sample owner's home. */
export async function openPage(browser: Browser, options: BrowserContextOptions = {}): Promise<Page> {
  const page = await browser.newPage({
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    ...options,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return page;
}
