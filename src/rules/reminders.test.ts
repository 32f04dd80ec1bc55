import fc from 'fast-check';
import { habit } from '../../test/planRecords';
import { inZone, ZONES } from '../../test/zones';
import { addDays, dayOf, weekdayOf } from './days';
import { isAhead, momentOn, PENDING_LIMIT, REMINDER_DAYS, wantedReminders } from './reminders';

const want = (habits, now, dailyTime = null) =>
  wantedReminders({ dailyTime, habits, checks: new Map() }, new Date(now));

test('in any zone, the reminders ahead are exactly the nearest that fit', () => {
  const time = fc.constantFrom('00:00', '06:30', '08:00', '12:15', '23:59');
  const wish = fc.record({ reminderTime: time, days: fc.subarray([0, 1, 2, 3, 4, 5, 6]) });
  const moment = fc.date({
    min: new Date('2024-01-01'),
    max: new Date('2026-01-01'),
    noInvalidDate: true,
  });
  const cases = [fc.constantFrom(...ZONES), moment, fc.array(wish), fc.option(time)];

  const holds = (zone, now, wishes, dailyTime) =>
    inZone(zone, () => {
      const habits = wishes.map((fields, at) => habit(`H${at}`, '2020-01-01', fields));
      const ahead = want(habits, now, dailyTime).filter((each) => isAhead(each, now));
      const nearest = Array.from({ length: REMINDER_DAYS }, (_, at) => addDays(dayOf(now), at))
        .flatMap((day) =>
          habits
            .filter((each) => each.days.includes(weekdayOf(day)))
            .filter((each) => momentOn(day, each.reminderTime) > now)
            .map((each) => `${day} ${each.reminderTime}`),
        )
        .sort();
      const all = dailyTime ? [`daily ${dailyTime}`, ...nearest] : nearest;
      expect(ahead.map((each) => `${each.days} ${each.time}`)).toEqual(all.slice(0, PENDING_LIMIT));
      expect(new Set(ahead.map(({ id }) => id)).size).toBe(ahead.length);
    });
  fc.assert(fc.property(...cases, holds), { seed: 7, numRuns: 60 });
});

test('only the last dated reminder invites the user back, and it can still be ticked', () => {
  const walk = habit('Walk', '2025-01-01', { reminderTime: '15:00' });
  const messages = want([walk], '2025-06-16T09:00').map(({ message }) => message);
  expect(messages.filter(({ body }) => body.includes('Open Hodie'))).toEqual([messages.at(-1)]);
  expect(messages.at(-1).check).toEqual({ habitId: 'walk', day: '2025-08-14' });
});

test('a time that the clocks skip still gets its one reminder that day', () =>
  inZone('Europe/Berlin', () => {
    const early = habit('Early', '2025-01-01', { reminderTime: '02:30' });
    const moments = want([early], '2025-03-30T00:00').map((each) => momentOn(each.days, each.time));
    expect(moments.slice(0, 2)).toEqual([
      new Date('2025-03-30T03:30+02:00'),
      new Date('2025-03-31T02:30+02:00'),
    ]);
  }));

test("an imported habit's id stays one part of the link", () => {
  const odd = habit('Odd', '2025-01-01', { id: 'a/b?c', reminderTime: '15:00' });
  expect(want([odd], '2025-06-16T09:00')[0].message.link).toBe('hodie://habits/a%2Fb%3Fc');
});
