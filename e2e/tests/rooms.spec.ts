import { openAppAs, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getRoom, openRooms, waitForSheetsToClose } from '../support/homes';

test.beforeEach(({ page, demo }) => openRooms(page, demo.users.Alex));

test('acceptance 12: deleting a room moves both of its devices to Unassigned', async ({ page }) => {
  await pressButton(page, 'Edit Hallway, 2 devices');
  await pressButton(page, 'Delete room');
  await pressButton(page, 'Delete');
  await waitForSheetsToClose(page);

  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(getRoom(page, 'Unassigned').getByRole('button')).toHaveText([/Front door/, /Ceiling light/]);
  await expect(getRoom(page, 'Hallway')).toBeHidden();
});

test('a name that differs only in case and spaces is refused and kept', async ({ page }) => {
  await pressButton(page, 'Add a room');
  await page.getByLabel('Room name').fill(' office ');
  await pressButton(page, 'Save');

  await expect(page.getByRole('dialog')).toContainText('You already have a room called Office');
  await expect(page.getByLabel('Room name')).toHaveValue(' office ');
});

test.describe('on a second phone', () => {
  test.beforeEach(async ({ secondPage, demo }) => {
    await openAppAs(secondPage, demo.users.Maya);
    await expect(getRoom(secondPage, 'Office')).toBeVisible();
  });

  test('a renamed room changes live', async ({ page, secondPage }) => {
    await pressButton(page, /^Edit Office/);
    await pressButton(page, 'Rename room');
    await page.getByLabel('Room name').fill('Study');
    await pressButton(page, 'Save');

    await expect(getRoom(secondPage, 'Study')).toContainText('Desk lamp');
  });

  test('reordered rooms change live', async ({ page, secondPage }) => {
    await pressButton(page, 'Reorder');
    await pressButton(page, 'Move Office up');
    await pressButton(page, 'Move Office up');

    await expect(secondPage.getByRole('group')).toHaveText([
      /Desk lamp/,
      /Front door/,
      /Garden gate/,
      /Bedside lamp/,
    ]);
  });

  test('a device appears in a room that was added while moving it', async ({ page, secondPage }) => {
    await pressButton(page, 'Move Desk lamp');
    await pressButton(page, 'New room');
    await page.getByLabel('Room name').fill('Attic');
    await pressButton(page, 'Save');

    await waitForSheetsToClose(page);
    await expect(getRoom(secondPage, 'Attic')).toContainText('Desk lamp');
  });
});
