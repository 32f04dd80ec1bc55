import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform, ScrollView, StyleSheet } from 'react-native';
import { sampleRecords } from '../../dev/sample/sampleRecords';
import { App } from '../../src/App';
import { space } from '../../src/theme/tokens';
import { openApp, openLink, press, type, wait } from './openApp';
import { pickDate } from './pickDate';

const today = '2025-06-16';
const records = sampleRecords({ days: 3, today });

test('onboarding takes a birth date from the native picker', async () => {
  const app = await openApp();
  await pickDate('Birth date', '1952-02-29');
  await press('Continue');
  await press('Continue');
  await press('Daily reminder', 'switch');
  await press('Continue');
  await press('Begin');
  expect(screen.getByText('Add your first habit')).toBeOnTheScreen();
  expect((await app.stored()).profile).toMatchObject([{ birthDate: '1952-02-29' }]);
  await wait(1000);
  expect(app.services.reminders.state.getState().pending).toMatchObject([{ time: '08:00' }]);
});

test('a habit is ticked on Today', async () => {
  const app = await openApp({ records });
  const [{ id, name }] = records.habits;
  await press(name, 'checkbox');
  expect(screen.getByRole('checkbox', { name })).toBeChecked();
  const { checks } = await app.stored();
  expect(checks.filter(({ date }) => date === today)).toMatchObject([{ habitId: id, done: true }]);
});

test('an entry saves itself, and is in the list afterwards', async () => {
  const app = await openApp({ records: { ...records, entries: [] }, link: 'hodie://habits' });
  await press('Journal', Platform.select({ ios: 'button', android: 'tab' }));
  await press('New');
  await press('Free diary');
  await type('Entry text', 'The rain was not up to me.');
  await wait(1000);
  expect((await app.stored()).entries).toMatchObject([
    { body: 'The rain was not up to me.', day: today },
  ]);
  await press('Close');
  expect(screen.getByText('The rain was not up to me.')).toBeOnTheScreen();
});

test('an app that is mounted anew, as Android does, has the last words typed', async () => {
  const { services } = await openApp({ records, link: 'hodie://journal/new' });
  const { set } = services.storage;
  services.storage.set = (...write) =>
    new Promise((done) => setTimeout(done, 10)).then(() => set(...write));
  await type('Entry text', 'Half a thought');
  screen.unmount();
  render(<App services={services} />);
  await wait(1000);
  await openLink('hodie://journal');
  expect(screen.getByText('Half a thought')).toBeOnTheScreen();
});

describe('links', () => {
  test.each([
    'exp+hodie://expo-development-client/?url=metro',
    'hodie://expo-development-client/?url=metro',
    'hodie://',
    'hodie://welcome',
  ])('%s starts on Today', async (link) => {
    await openApp({ records, link });
    expect(screen.getByText('Tasks due')).toBeOnTheScreen();
  });

  test.each(['hodie://today', 'hodie://clock', 'hodie://nowhere'])(
    '%s neither skips onboarding nor starts it again',
    async (link) => {
      await openApp({ link });
      await pickDate('Birth date', '1990-06-15');
      await press('Continue');
      await openLink(link);
      expect(screen.getByText('How long a life?')).toBeOnTheScreen();
    },
  );

  test('help opens before onboarding, and leads back to it', async () => {
    await openApp({ link: 'hodie://help' });
    expect(screen.getByText('Call 999')).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByText('Welcome to Hodie')).toBeOnTheScreen();
  });

  test("a widget's link asks before it closes a changed form", async () => {
    await openApp({ records, link: 'hodie://goals/new' });
    await type('Title', 'Learn Greek');
    await openLink('hodie://today');
    await press('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Learn Greek');
    await openLink('hodie://today');
    await press('Discard');
    expect(screen.getByText('Tasks due')).toBeOnTheScreen();
  });
});

describe('sheets', () => {
  test('one on a tab clears the home indicator, and closes when a link opens a screen', async () => {
    await openApp({ records, link: 'hodie://journal' });
    await press('New');
    const { props } = screen.UNSAFE_getByType(Modal).findByType(ScrollView);
    expect(StyleSheet.flatten(props.contentContainerStyle).paddingBottom).toBe(34 + space.gutter);
    await openLink('hodie://clock');
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  test('a date is picked inside one without a second Modal', async () => {
    await openApp({ records, link: 'hodie://journal' });
    await press('Filters');
    await pickDate('From', '2025-06-15');
    await press('To');
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    await press('Show entries');
    expect(screen.getByText('1 entry found')).toBeOnTheScreen();
  });

  test('a notice shows over one', async () => {
    await openApp({ records, link: 'hodie://book/handbook/01' });
    fireEvent.press(screen.getAllByTestId('paragraph')[0]);
    await press('All');
    await press('Save highlight');
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved to Mementos')).toBeOnTheScreen();
  });
});
