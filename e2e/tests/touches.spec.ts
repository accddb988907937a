import type { Page } from '@playwright/test';

import { getHeading, openAppAs, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { waitForSheetsToClose } from '../support/homes';
import { openAccessAs, openMembersAs } from '../support/members';
import { openSwitchAs } from '../support/timers';

function getToast(page: Page) {
  return page.getByRole('alert').filter({ hasText: 'Timer saved' });
}

test.describe('a toast', () => {
  test.beforeEach(async ({ page, demo }) => {
    await openSwitchAs(page, demo.users.Alex, 'Desk lamp');
    await pressButton(page, 'Add Timer');
    await pressButton(page, 'Save timer');
    await expect(getToast(page)).toBeInViewport({ ratio: 1 });
    await (await getToast(page).elementHandle()).waitForElementState('stable');
  });

  test('does not cover Back', async ({ page }) => {
    const backBox = await page.getByRole('button', { name: 'Back', exact: true }).boundingBox();
    const toastBox = await getToast(page).boundingBox();

    expect(toastBox.y).toBeGreaterThanOrEqual(backBox.y + backBox.height);
  });

  test('takes no tap', async ({ page }) => {
    const isHitTarget = await getToast(page).evaluate((toast) => {
      const { x, y, width, height } = toast.getBoundingClientRect();
      return toast.parentElement.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });

    expect(isHitTarget).toBe(false);
  });
});

test('no tap reaches the button of a closing sheet', async ({ page, demo }) => {
  await openMembersAs(page, demo.users.Alex);
  await pressButton(page, 'Invite someone');
  const createButton = page.getByRole('button', { name: 'Create invite code' });
  await createButton.hover();

  // Hit-tests the button in each frame between the opening of the next sheet and the removal of this one.
  const hitResults = await createButton.evaluate(async (button: HTMLElement) => {
    const results: boolean[] = [];
    const sheet = button.closest('[role=dialog]');
    button.click();
    while (button.isConnected) {
      const { x, y, width } = button.getBoundingClientRect();
      const target = document
        .elementsFromPoint(x + width / 2, y + 1)
        .find((element) => sheet.contains(element));
      if (document.querySelectorAll('[role=dialog]').length > 1)
        results.push(button.contains(target ?? null));
      await new Promise(requestAnimationFrame);
    }
    return results;
  });

  expect(new Set(hitResults)).toEqual(new Set([false]));
});

test('a tap on the backdrop keeps a typed name', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await pressButton(page, /^Garden gate/);
  await pressButton(page, /^Name/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Office door');
  await page.getByRole('button', { name: 'Save' }).hover();

  await page.mouse.click(30, 30);
  await pressButton(page, 'Save');

  await expect(getHeading(page, 'Office door').first()).toBeVisible();
});

test('a tap on the backdrop closes a sheet without changes', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await pressButton(page, /^Garden gate/);
  await pressButton(page, /^Name/);
  await page.getByRole('button', { name: 'Save' }).hover();

  await page.mouse.click(30, 30);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a tap on the backdrop keeps a chosen access window', async ({ page, demo }) => {
  await openAccessAs(page, demo.users.Alex, 'Front door');
  const windowRow = page.getByRole('button', { name: /^When Maya has access/ });
  await windowRow.click();
  await page.getByRole('radio', { name: '7 days' }).click();

  await page.mouse.click(30, 10);
  await pressButton(page, 'Save');

  await waitForSheetsToClose(page);
  await expect(windowRow).toContainText('Until');
});
