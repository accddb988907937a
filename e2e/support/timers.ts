import { expect, type Page } from '@playwright/test';
import moment from 'moment-timezone';

import { getHeading, openAppAs, pressButton, restartAppOffline, waitForCachedQuery } from './actions';

export function getHomeTime() {
  return moment.tz('Europe/Berlin');
}

async function openSwitch(page: Page, switchName: string) {
  await pressButton(page, new RegExp(`^${switchName}`));
  await expect(getHeading(page, 'Timers')).toBeVisible();
}

export async function openSwitchAs(page: Page, user: { email: string }, switchName: string) {
  await openAppAs(page, user);
  await openSwitch(page, switchName);
}

/** Waits until the timers are cached, and then restarts the app without the server. */
export async function reopenSwitchOffline(page: Page, switchName: string) {
  await waitForCachedQuery(page, 'timeOfDay');
  await restartAppOffline(page);
  await openSwitch(page, switchName);
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function selectDays(page: Page, repeat: 'Weekly' | 'Monthly', dayNames: string[]) {
  await selectOption(page, repeat);
  for (const name of dayNames) await page.getByRole('checkbox', { name, exact: true }).click();
}

/** Types `text` key by key, starting in the hour tile. */
export async function typeTime(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Hour' }).click();
  await page.keyboard.type(text);
}

/** Selects a day of the month after the one that the field's calendar opens on. */
export async function selectDateInNextMonth(page: Page, field: 'Starts' | 'Ends', dayOfMonth: number) {
  await pressButton(page, new RegExp(`^${field}`));
  await pressButton(page, 'Next month');
  await selectCalendarDay(page, dayOfMonth);
}

export async function selectCalendarDay(page: Page, dayOfMonth: number) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('checkbox', { name: new RegExp(` ${dayOfMonth} `) }).click();
  await expect(sheet).toBeHidden();
}

export function getPreview(page: Page) {
  return page.getByRole('group', { name: 'Next runs' });
}
