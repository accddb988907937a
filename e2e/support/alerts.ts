import { expect, type Page } from '@playwright/test';

import { getHeading, openTab, pressButton } from './actions';

export function getAlertRows(page: Page) {
  return page.getByTestId('alert-row');
}

export async function openInbox(page: Page) {
  await pressButton(page, /^Alerts/);
  await expect(getHeading(page, 'Alerts')).toBeVisible();
}

export async function openProfile(page: Page) {
  await openTab(page, 'Me');
  await pressButton(page, /@example\.com/);
  await expect(getHeading(page, 'Profile')).toBeVisible();
}
