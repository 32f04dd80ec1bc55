import { FAILED_REQUESTS, storedSingle, test } from '../support/server';
import { tour } from '../support/tour';

test.use({ expectedConsole: FAILED_REQUESTS });

const LOG = [
  { kind: 'event', name: 'app_opened' },
  { kind: 'event', name: 'habit_checked' },
  { kind: 'crash', errorType: 'TypeError', frames: [{ line: 812, column: 4410 }] },
  { kind: 'event', name: 'entry_saved' },
].map((entry, number) => {
  const at = `2025-06-14T20:1${number}:00.000Z`;
  return { number, entry: { ...entry, at }, updatedAt: at };
});

const deleting = (answer) => ({
  path: '/settings/delete',
  signedIn: true,
  async steps({ app, page }) {
    await page.route('**/account', answer);
    await page.getByRole('textbox').fill('DELETE');
    await app.button('Delete everything').click();
  },
});

tour(
  [
    { name: 'privacy', path: '/settings/privacy', shows: 'What you write is yours' },
    {
      name: 'activity',
      path: '/settings/activity',
      values: [['hodie/activity/all/0', JSON.stringify(LOG)]],
      shows: 'Habit checked',
    },
    {
      name: 'settings-signed-in',
      path: '/settings',
      signedIn: true,
      steps: ({ app }) => app.text('App lock').scrollIntoViewIfNeeded(),
      shows: 'Sign out',
    },
    { name: 'delete-all', path: '/settings/delete', signedIn: true, shows: 'Type DELETE' },
    {
      name: 'delete-all-refused',
      ...deleting((route) => route.fulfill({ status: 401 })),
      shows: 'Sign in first',
    },
    {
      name: 'delete-all-offline',
      ...deleting((route) => route.abort()),
      shows: 'This device is cleared',
    },
    {
      name: 'locked',
      path: '/today',
      setup: { deviceLock: 'refuses' },
      values: [storedSingle('appLock', { on: true })],
      shows: 'Hodie is locked',
    },
  ],
  test,
);
