import { expect, type Locator, type Page } from '@playwright/test';

import { openTab, pressButton, waitForCachedQuery } from './actions';

export function getLogRows(page: Page) {
  return page.getByTestId('log-row');
}

export async function openLog(page: Page) {
  await openTab(page, 'Smart Lock');
  await pressButton(page, 'See all');
  await expect(getLogRows(page).first()).toBeVisible();
}

export async function applyFilter(page: Page, filterName: string, optionName: string | RegExp) {
  await pressButton(page, filterName);
  await page.getByRole('dialog').getByRole('checkbox', { name: optionName }).click();
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function selectLastChartDay(page: Page) {
  await page
    .getByRole('checkbox', { name: /unlocked/ })
    .last()
    .click();
}

export async function scrollLog(page: Page, distance: number) {
  await page.mouse.move(180, 500);
  await page.mouse.wheel(0, distance);
}

export async function scrollLogUntilVisible(page: Page, target: Locator) {
  await expect(async () => {
    await scrollLog(page, 3000);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

/** Only a log page has the key `gaps`. */
export async function waitForCachedLog(page: Page) {
  await waitForCachedQuery(page, '"gaps"');
}
