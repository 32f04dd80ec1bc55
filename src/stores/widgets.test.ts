import { sampleProfile } from '../../dev/sample/sampleRecords';
import { habit, marked } from '../../test/planRecords';
import { catchUp, openTestPhone } from '../../test/testPhone';
import { WIDGET_DAYS } from '../rules/widgetSnapshot';
import { ONLY } from './storage/database';

const SUNDAY = '2025-06-15';
const HABITS = [
  habit('Walk', '2025-01-01'),
  habit('Read', '2025-01-02', { days: [1] }),
  habit('Old', '2025-01-03', { archived: true }),
];

const open = (records) => openTestPhone({ records: { habits: HABITS, ...records } });
const widget = (app) => app.services.widgets.state.getState();

beforeEach(() => jest.useFakeTimers({ now: new Date(`${SUNDAY}T09:00`) }));
afterEach(() => jest.useRealTimers());

test('the snapshot holds the quote, the days left and the habits of each coming day', async () => {
  const app = await open({ checks: marked('walk', [SUNDAY]) });
  const { days } = widget(app).snapshot;
  expect(days).toHaveLength(WIDGET_DAYS);
  expect(days.slice(0, 2)).toMatchObject([
    { day: SUNDAY, clock: { daysLeft: 16_436 }, habits: [{ name: 'Walk', done: true }] },
    { clock: { daysLeft: 16_435 }, habits: [{ name: 'Walk', done: false }, { name: 'Read' }] },
  ]);
  for (const { day, quote } of days) expect(quote.text).toBe(app.quotes.forDay(day).text);
});

test.each([
  ['a tick', (app) => app.habits.mark('walk', SUNDAY, 'done'), 1],
  ['a rest day', (app) => app.habits.mark('walk', SUNDAY, 'rest'), 1],
  ['archiving', (app) => app.habits.archive('read'), 1],
  ['another mode', (app) => app.records.profile.update(ONLY, { widgetMode: 'quote' }), 1],
  ['another lifespan', (app) => app.records.profile.update(ONLY, { lifespanYears: 90 }), 1],
  ['midnight', () => jest.advanceTimersByTimeAsync(15 * 3_600_000), 1],
  ['another theme', (app) => app.records.profile.update(ONLY, { theme: 'olive' }), 0],
  ['ticking last week', (app) => app.habits.mark('walk', '2025-06-08', 'done'), 0],
])('the widget is written only when it changes: %s', async (_, change, writes) => {
  const app = await open();
  await change(app).then(catchUp);
  expect(widget(app).updates).toBe(1 + writes);
});

test("next year's checks are read for the days that fall in it", async () => {
  jest.setSystemTime(new Date('2025-12-31T09:00'));
  const app = await open({ checks: marked('walk', ['2026-01-01']) });
  expect(widget(app).snapshot.days[1].habits).toEqual([{ name: 'Walk', done: true }]);
});

test("checks that can't be read are logged, not tried without end, and leave the last snapshot in place", async () => {
  const app = await open({ checks: marked('walk', ['2026-01-01']) });
  app.services.storage.state.setState({ readsFail: true });
  jest.setSystemTime(new Date('2025-12-31T09:00'));
  app.returnToApp();
  await catchUp().then(catchUp);
  const logged = app.activity.entries().length;
  await jest.advanceTimersByTimeAsync(20_000);
  expect(logged).toBeGreaterThan(0);
  expect([app.activity.entries().length, widget(app).updates]).toEqual([logged, 1]);
});

test('there is no snapshot before onboarding, and one straight after', async () => {
  const app = await openTestPhone({ values: new Map() });
  expect([widget(app), app.values.size]).toEqual([{ snapshot: null, updates: 1 }, 0]);
  await app.records.profile.put(sampleProfile()).then(catchUp);
  expect(widget(app).snapshot.mode).toBe('clock');
});
