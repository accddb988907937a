import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL, SOCKET_URL } from './addresses';
import { simulator } from './clients';

/** Opens the app with a stored session of an existing account. */
export async function openAppAs(page: Page, { email }: { email: string }) {
  const session = await simulator.post('/sessions', { email });
  await page.goto('/metadata.json');
  await page.evaluate(({ token, user }) => {
    localStorage.clear();
    localStorage.setItem('dev.sessionToken', token);
    localStorage.setItem('porchlight.session', JSON.stringify({ state: { user }, version: 1 }));
  }, session);
  await page.goto('/');
}

export async function requestSignInCode(page: Page, email: string) {
  await page.getByLabel('E-mail').fill(email);
  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
}

export async function signInWithCode(page: Page, email: string) {
  await page.goto('/');
  await requestSignInCode(page, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(await simulator.getSignInCode(email));
}

/** A string must equal the button's whole name. */
export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: 'Home' | 'Smart Lock' | 'Me') {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function getDial(page: Page) {
  return page.getByTestId('lock-dial');
}

export async function startHoldingDial(page: Page) {
  await expect(getDial(page)).toBeEnabled();
  await getDial(page).hover();
  await page.mouse.down();
}

export async function holdDial(page: Page) {
  await startHoldingDial(page);
  await expect(getDial(page)).toHaveText(/Unlocking|Tap to lock/);
  await page.mouse.up();
}

/** Restarts the app while the server is unreachable. Returns a function that makes it reachable again. */
export async function restartAppOffline(page: Page) {
  let isReachable = false;
  await page.route(`${API_URL}/**`, (route) => (isReachable ? route.continue() : route.abort()));
  await page.routeWebSocket(SOCKET_URL, (socket) =>
    isReachable ? socket.connectToServer() : socket.close(),
  );
  await page.reload();
  return () => {
    isReachable = true;
  };
}

/** Waits until the offline cache of fetched lists contains `text`. */
export async function waitForCachedQuery(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('porchlight.queries'))).toContain(text);
}
