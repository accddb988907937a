import { getHeading, openAppAs, openTab, pressButton, signInWithCode } from '../support/actions';
import { createUniqueEmail } from '../support/clients';
import { expect, test } from '../support/fixtures';

test('acceptance 1: a new account creates a home and sees the empty state with one hint', async ({
  page,
}) => {
  await signInWithCode(page, createUniqueEmail());

  await page.getByLabel('Your name').fill('Ana');
  await pressButton(page, 'Continue');
  await page.getByLabel('Home name').fill('Flat');
  await pressButton(page, 'Create home');

  await expect(getHeading(page, 'No devices yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a device' })).toBeEnabled();
  await expect(page.getByRole('note')).toHaveText([/Tap \+ to add your first lock or switch/]);
});

test('an existing account goes straight to its home', async ({ page, demo }) => {
  await signInWithCode(page, demo.users.Sam.email);

  await expect(page.getByText('2 locks · 4 lights')).toBeVisible();
});

test('signing out leaves nothing about the home on the phone', async ({ page, demo }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openAppAs(page, demo.users.Alex);
  await openTab(page, 'Smart Lock');
  await expect.poll(readStorage).toContain('receivedAt');

  await openTab(page, 'Me');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(page.getByLabel('E-mail')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Front door|Alex|sessionToken/);
});

test.describe('dev menu', () => {
  test.use({ showsDevMenu: true });

  test('one tap signs in to the demo home', async ({ page }) => {
    await page.goto('/');

    await pressButton(page, 'Alex (owner)');

    await expect(page.getByText('2 locks · 4 lights')).toBeVisible();
  });
});
