import { createFakeReminders } from '../../dev/fakes/reminders';
import { sampleProfile } from '../../dev/sample/sampleRecords';
import { entryOn } from '../../test/pastRecords';
import { everyDay, habit, marked } from '../../test/planRecords';
import { catchUp, openTestPhone } from '../../test/testPhone';
import { adoptLists } from './records';
import { ONLY } from './storage/database';

const [SUNDAY, MONDAY, TUESDAY] = everyDay('2025-06-15', '2025-06-17');
const MON_TO_SAT = [1, 2, 3, 4, 5, 6];
const walk = (fields) => habit('Walk', '2025-01-01', { reminderTime: '15:00', ...fields });

const open = (records, services) =>
  openTestPhone({ records: { habits: [walk()], ...records }, services });
const pending = (app) => app.services.reminders.state.getState().pending;
const days = (app) => pending(app).map((reminder) => reminder.days);

beforeEach(() => jest.useFakeTimers({ now: new Date(`${MONDAY}T09:00`) }));
afterEach(() => jest.useRealTimers());

test('a Mon–Sat habit has one reminder on each of those days, after six starts', async () => {
  let app = await open({ habits: [walk({ days: MON_TO_SAT })] });
  for (let start = 1; start < 6; start++) app = await app.restart();
  expect(days(app).filter((day) => day < '2025-06-23')).toEqual(everyDay(MONDAY, '2025-06-21'));
});

test("15 habits on six weekdays get their nearest reminders, within iOS's 64", async () => {
  const habits = Array.from({ length: 15 }, (_, at) =>
    habit(`H${at}`, '2025-01-01', { days: MON_TO_SAT, reminderTime: `10:${24 - at}` }),
  );
  const app = await open({ habits, profile: [sampleProfile({ reminderTime: '07:30' })] });
  const counts = everyDay(MONDAY, '2025-06-21').map(
    (day) => days(app).filter((each) => each === day).length,
  );
  expect(counts).toEqual([15, 15, 15, 15, 3, 0]);
  expect(pending(app).slice(62)).toMatchObject([{ time: '10:12' }, { days: 'daily' }]);

  const sizes = [];
  app.services.reminders.state.subscribe((state) => sizes.push(state.pending.length));
  await app.habits.mark('h3', MONDAY, 'done').then(catchUp);
  expect(Math.max(...sizes)).toBe(64);
});

test('"Done" on Monday\'s reminder, pressed on Tuesday at 00:10, ticks Monday', async () => {
  const app = await open();
  jest.setSystemTime(new Date(`${TUESDAY}T00:10`));
  app.services.reminders.pressDone(pending(app)[0]);
  await catchUp();
  expect((await app.stored()).checks).toMatchObject([{ date: MONDAY, done: true }]);
  expect(days(app)[0]).toBe(TUESDAY);
  expect(app.reminders.takeLink()).toBeNull();
});

test('"Done" for a habit that was deleted says so, and stores nothing', async () => {
  const app = await open();
  const [delivered] = pending(app);
  await app.habits.remove('walk');
  app.services.reminders.pressDone(delivered);
  await catchUp();
  expect(app.notices.getState().notice.text).toBe('That habit is no longer here.');
  expect([(await app.stored()).checks, pending(app)]).toEqual([[], []]);
});

test.each([
  ['ticking yesterday leaves', SUNDAY, 'done', MONDAY],
  ['ticking today silences', MONDAY, 'done', TUESDAY],
  ['resting today silences', MONDAY, 'rest', TUESDAY],
])("%s today's reminder", async (_, day, mark, first) => {
  const app = await open();
  await app.habits.mark('walk', day, mark).then(catchUp);
  expect(days(app)[0]).toBe(first);
  await app.habits.mark('walk', day, 'open').then(catchUp);
  expect(days(app)[0]).toBe(MONDAY);
});

test('a day ticked in the coming year, before a flight west, stays silent', async () => {
  jest.setSystemTime(new Date('2025-12-31T09:00'));
  const app = await open({ checks: marked('walk', ['2026-01-01']) });
  expect(days(app).slice(0, 2)).toEqual(['2025-12-31', '2026-01-02']);
});

test('reminders follow an edit, the archive and a restore', async () => {
  const app = await open();
  const said = () => [...new Set(pending(app).map((each) => `${each.message.title} ${each.time}`))];
  await app.records.habits.update('walk', { name: 'Run' }).then(catchUp);
  expect(said()).toEqual(['Run 15:00']);
  await app.records.habits.update('walk', { reminderTime: '06:00' }).then(catchUp);
  expect([said(), days(app)[0]]).toEqual([['Run 06:00'], TUESDAY]);
  await app.habits.archive('walk').then(catchUp);
  expect(said()).toEqual([]);
  await app.habits.unarchive('walk').then(catchUp);
  expect(said()).toEqual(['Run 06:00']);
  await adoptLists(app.records, { habits: [walk({ id: 'other' })] }).then(catchUp);
  expect(said()).toEqual(['Walk 15:00', 'Run 06:00']);
});

test('a reminder that Android is late with is left to arrive', async () => {
  const app = await open();
  jest.setSystemTime(new Date(`${MONDAY}T15:05`));
  expect(days(await app.restart())[0]).toBe(MONDAY);
});

test('permission given in the system settings takes effect on return', async () => {
  const reminders = createFakeReminders({ permission: 'denied' });
  const app = await open({}, { reminders });
  await app.reminders.requestPermission();
  expect(reminders.calls).toEqual([]);
  reminders.state.setState({ permission: 'granted' });
  app.returnToApp();
  await catchUp();
  expect([app.reminders.getState().permission, days(app)[0]]).toEqual(['granted', MONDAY]);
});

test('a change waits a moment, unless the app is left, and costs only what differs', async () => {
  const app = await open();
  const { calls } = app.services.reminders;
  const [today] = pending(app);
  calls.length = 0;
  await app.records.profile.update(ONLY, { theme: 'dark' });
  await app.habits.mark('walk', MONDAY, 'done');
  await jest.advanceTimersByTimeAsync(0);
  expect(calls).toEqual([]);
  app.leaveApp();
  await jest.advanceTimersByTimeAsync(0);
  expect(calls).toEqual([['cancel', today.id]]);
});

test('a failure is shown, and mended on the next return', async () => {
  const reminders = createFakeReminders({ permission: 'granted' });
  jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('No alarms'));
  const app = await open({}, { reminders });
  expect(app.notices.getState().notice.text).toMatch(/reminders couldn't be set/);
  app.returnToApp();
  await catchUp();
  expect(days(app)[0]).toBe(MONDAY);
});

test('neither a reminder nor the widget holds journal text', async () => {
  const app = await open({
    profile: [sampleProfile({ reminderTime: '07:30' })],
    entries: [entryOn(MONDAY, { title: 'Secret', body: 'Secret' })],
  });
  const outside = JSON.stringify([pending(app), app.services.widgets.state.getState()]);
  expect(outside).toContain('Walk');
  expect(outside).not.toContain('Secret');
});
