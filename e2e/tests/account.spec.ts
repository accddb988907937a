import { getHeading, openAppAs, openTab, pressButton } from '../support/actions';
import { openProfile } from '../support/alerts';
import { createApiClient } from '../support/clients';
import { expect, test } from '../support/fixtures';

test('a new name appears on the Me tab', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await openProfile(page);

  await pressButton(page, /^Name/);
  await page.getByRole('textbox', { name: 'Your name' }).fill(' Alexandra ');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Alexandra/ })).toBeVisible();
});

test('Replay guides shows the first guide and resets the others', async ({ page, demo }) => {
  const api = await createApiClient(demo.users.Alex);
  await openAppAs(page, demo.users.Alex);
  await openTab(page, 'Me');

  await pressButton(page, 'Replay guides');

  await expect(page.getByRole('note')).toContainText('Tap +');
  expect((await api.get('/me/guides')).items).toEqual(
    expect.arrayContaining([
      { guide: 'room', completed: false },
      { guide: 'timer', completed: false },
    ]),
  );
});

test('signing out of other phones keeps only this one signed in', async ({ page, secondPage, demo }) => {
  await openAppAs(secondPage, demo.users.Alex);
  await expect(secondPage.getByText('All doors are locked')).toBeVisible();
  await openAppAs(page, demo.users.Alex);
  await openProfile(page);

  await pressButton(page, /^Sign out of other phones/);
  await pressButton(page, 'Sign them out');

  await expect(page.getByText('Signed out of 1 other phone')).toBeVisible();
  await expect(secondPage.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect(getHeading(page, 'Profile')).toBeVisible();
});

test('deleting an account leaves the home, and the log keeps the name', async ({ page, demo }) => {
  const ownerApi = await createApiClient(demo.users.Alex);
  await openAppAs(page, demo.users.Maya);
  await openProfile(page);

  await pressButton(page, /^Delete account/);
  await expect(page.getByRole('dialog')).toContainText('Past log entries keep your name');
  await pressButton(page, 'Delete');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  const members = await ownerApi.get(`/homes/${demo.homeId}/members`);
  expect(members.items).not.toContainEqual(expect.objectContaining({ userId: demo.users.Maya.id }));
  const events = await ownerApi.get(`/homes/${demo.homeId}/events?actorUserId=${demo.users.Maya.id}`);
  expect(events.items[0].actorName).toBe('Maya');
});

test('an owner who tries to delete the account is led to choose a new owner', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await openProfile(page);

  await pressButton(page, /^Delete account/);
  await pressButton(page, 'Choose a new owner');

  await expect(getHeading(page, 'Members')).toBeVisible();
});
