import { getHeading, openAppAs, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createEmptyHomeOwner } from '../support/homes';

test('a hint seen on one phone does not appear on the account’s next', async ({ page, secondPage }) => {
  const user = await createEmptyHomeOwner();
  await Promise.all([page.waitForResponse('**/me/guides/bind/complete'), openAppAs(page, user)]);
  await expect(page.getByRole('note')).toBeVisible();

  await Promise.all([secondPage.waitForResponse('**/me/guides'), openAppAs(secondPage, user)]);

  await expect(getHeading(secondPage, 'No devices yet')).toBeVisible();
  await expect(secondPage.getByRole('button', { name: 'Add a device' })).toBeEnabled();
  await expect(secondPage.getByRole('note')).toBeHidden();
});

test('a completed guide appears again after Replay guides', async ({ page, demo }) => {
  await Promise.all([page.waitForResponse('**/me/guides'), openAppAs(page, demo.users.Alex)]);
  await expect(page.getByRole('button', { name: 'Add device' })).toBeEnabled();
  await expect(page.getByRole('note')).toBeHidden();

  await openTab(page, 'Me');
  await pressButton(page, 'Replay guides');

  await expect(page.getByRole('note')).toHaveText([/Tap \+ to add another/]);
});
