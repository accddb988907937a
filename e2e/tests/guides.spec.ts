import { getHeading, openAppAs } from '../support/actions';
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
