import {startBackgroundWork} from '@hail/server/jobs/backgroundWork';
import {expect, test} from '../browser/flowTest';
import {getButton, getLocationCard, getText} from '../browser/locators';

/** Returns the frame of the app. */
async function openControlPage(page, devServer) {
  await page.setViewportSize({width: 1400, height: 900});
  await page.goto(devServer.url);
  return page.getByTitle('App', {exact: true}).contentFrame();
}

test('reaches Alert Detail with a test login, a scenario and the Tap button', async ({page, devServer}) => {
  startBackgroundWork(devServer.dev.context);
  const app = await openControlPage(page, devServer);

  await getButton(page, 'Owner').click();
  await getButton(page, 'Approaching hail storm').click();
  await getButton(page, 'Tap').first().click();

  await expect(getText(app, 'Our estimate, not an official warning')).toBeVisible();
});

test('replays no push tap after a change of the test login', async ({page, devServer, dev}) => {
  const app = await openControlPage(page, devServer);
  dev.device.enqueueEvent({type: 'tap', data: {alertId: 'alert-of-another-account'}});

  await getButton(page, 'Subscriber').click();

  await expect(getText(app, 'Add your first location')).toBeVisible();
});

test('signs in with the link in the sent mail', async ({page, devServer}) => {
  const app = await openControlPage(page, devServer);
  await getButton(app, 'Sign in').click();
  await app.getByLabel('E-mail address').fill('owner@example.com');
  await getButton(app, 'Send sign-in link').click();
  await expect(getText(app, 'Check your e-mail')).toBeVisible();

  await page.getByRole('region', {name: 'Mail'}).getByRole('link').click();

  await expect(getLocationCard(app, 'Home')).toBeVisible();
});

test('resizes the frame to 844 by 390 on Rotate', async ({page, devServer}) => {
  const app = await openControlPage(page, devServer);

  await getButton(page, 'Rotate').click();

  await expect.poll(() => app.locator('body').boundingBox()).toMatchObject({width: 844, height: 390});
});
