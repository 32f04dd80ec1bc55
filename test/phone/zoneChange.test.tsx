import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { sampleRecords } from '../../dev/sample/sampleRecords';
import { RELOAD_DELAY_MS } from '../../src/stores/zoneChange';
import { becomeState, happen, openApp, openLink, press, type, wait } from './openApp';

const today = '2025-06-16';
const records = sampleRecords({ days: 3, today });
const [habit] = records.habits;

const moveTo = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);
const linger = () => wait(2 * RELOAD_DELAY_MS);

async function returnIn(timeZone) {
  await becomeState('background');
  moveTo(timeZone);
  await becomeState('active');
}

/** Gives what storage held at the moment of the reload. */
const valuesAtReload = (app) =>
  new Promise((resolve) =>
    reloadAppAsync.mockImplementationOnce(async () => resolve(new Map(app.values))),
  );

beforeEach(() => void moveTo('Europe/London'));

test('a return in the same zone reloads nothing', async () => {
  await openApp({ records });
  await returnIn('Europe/London');
  await linger();
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("after a flight it reloads, onto the tapped reminder's screen and not the first link's", async () => {
  const app = await openApp({ records, link: 'hodie://clock' });
  const values = valuesAtReload(app);
  await returnIn('Asia/Tokyo');
  await happen(() =>
    app.services.reminders.tap({ message: { link: `hodie://habits/${habit.id}` } }),
  );
  await linger();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);

  screen.unmount();
  const reloaded = await openApp({ values: await values, link: 'hodie://clock' });
  expect(screen.getByText('Completion')).toBeOnTheScreen();

  screen.unmount();
  await openApp({ values: reloaded.values });
  expect(screen.getByText('Tasks due')).toBeOnTheScreen();
});

test("a reminder's Done is stored first, however long storage is full", async () => {
  const app = await openApp({ records });
  const values = valuesAtReload(app);
  const { storage, reminders } = app.services;
  storage.state.setState({ full: true });
  await returnIn('Asia/Tokyo');
  await happen(() =>
    reminders.pressDone({ message: { check: { habitId: habit.id, day: today } } }),
  );
  await linger();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  storage.state.setState({ full: false });
  await press('Retry');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);

  screen.unmount();
  await openApp({ values: await values });
  expect(screen.getByRole('checkbox', { name: habit.name })).toBeChecked();
});

test('it waits for a form to close, and keeps an unsent message', async () => {
  const app = await openApp({ records, link: 'hodie://chat' });
  const values = valuesAtReload(app);
  await press('Agree and sign in');
  await press('Close');
  await type('Message', 'Not sent yet');
  await press('Back');
  await openLink('hodie://goals/new');
  await type('Title', 'Learn Japanese');
  await returnIn('Asia/Tokyo');
  await linger();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await press('Save');
  await linger();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);

  screen.unmount();
  await openApp({ values: await values });
  await openLink('hodie://goals');
  expect(screen.getByText('Learn Japanese')).toBeOnTheScreen();
  await openLink('hodie://chat');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Not sent yet');
});
