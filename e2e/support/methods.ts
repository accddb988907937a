import { expect, type Page } from '@playwright/test';

import { getHeading, pressButton } from './actions';

export async function openUnlockMethods(page: Page, lockName = 'Front door') {
  await pressButton(page, new RegExp(`^${lockName}`));
  await pressButton(page, /^Unlock Methods/);
  await expect(getHeading(page, 'Unlock Methods')).toBeVisible();
}

export async function fillMethodForm(
  page: Page,
  kind: 'Fingerprint' | 'Password' | 'Card',
  label: string,
  password?: string,
) {
  await pressButton(page, 'Add a method');
  await pressButton(page.getByRole('dialog'), new RegExp(`^${kind}`));
  await page.getByLabel('Label').fill(label);
  if (password) await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function deleteMethod(page: Page, label: string) {
  await pressButton(page, new RegExp(`^${label}`));
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog', { name: `Delete “${label}”?` }), 'Delete');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
