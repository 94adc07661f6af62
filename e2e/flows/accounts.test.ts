import {getTestLoginEmail, TEST_OWNER_CODE} from '@hail/dev/server/testLogins';
import {expect, test} from '../browser/flowTest';
import {getButton, getTab, getText} from '../browser/locators';

function findUser({context}, login) {
  return context.database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', getTestLoginEmail(login))
    .executeTakeFirst();
}

async function submitOwnerCode(page, {serial, receiptCode}) {
  await getButton(page, 'I own a system').click();
  await page.getByLabel('System serial').fill(serial);
  await page.getByLabel('Receipt code').fill(receiptCode);
  await getButton(page, 'Verify').click();
}

test('acceptance check 9: a valid owner code grants the owner entitlement and opens Home', async ({
  page,
  dev,
  openApp,
}) => {
  await openApp('visitor');

  await submitOwnerCode(page, TEST_OWNER_CODE);

  await expect(getText(page, 'Add your first location')).toBeVisible();
  await expect(page.getByText('Restore purchase')).toHaveCount(0);
  expect(await findUser(dev, 'visitor')).toMatchObject({entitlement: 'owner'});
});

test('shows "Code not recognised" for an unknown owner code', async ({page, openApp}) => {
  await openApp('visitor');

  await submitOwnerCode(page, {...TEST_OWNER_CODE, receiptCode: 'UNKNOWN'});

  await expect(page.getByRole('alert')).toContainText('Code not recognised');
});

test('deletes the account and returns to Welcome', async ({page, dev, openApp}) => {
  await openApp('owner');
  await getTab(page, 'Settings').click();

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete permanently').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await findUser(dev, 'owner')).toBeUndefined();
});
