import fc from 'fast-check';
import {
  addDays,
  addYears,
  dayOfYear,
  daysBetween,
  optionalTypedDaySchema,
  startOfWeek,
  typedDaySchema,
  weekdayOf,
} from './days';

test('a 29 February anniversary falls on the 28th in other years', () => {
  expect(addYears('2000-02-29', 81)).toBe('2081-02-28');
  expect(addYears('2000-02-29', 80)).toBe('2080-02-29');
});

test('days of the year run from 1 to 366', () => {
  expect(['2024-01-01', '2024-12-31', '2025-12-31'].map(dayOfYear)).toEqual([1, 366, 365]);
});

test('a week starts on the given weekday', () => {
  expect([0, 1, 6].map((first) => startOfWeek('2025-06-15', first))).toEqual([
    '2025-06-15',
    '2025-06-09',
    '2025-06-14',
  ]);
});

test('adding days, counting them and the weekday agree', () => {
  const property = fc.property(fc.integer({ min: -45_000, max: 45_000 }), (count) => {
    const day = addDays('2025-06-15', count);
    expect(daysBetween('2025-06-15', day)).toBe(count);
    expect(weekdayOf(day)).toBe(((count % 7) + 7) % 7);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  '1990-06-15',
  ' 1990-6-15 ',
  '1990/06/15',
  '1990.6.15',
  '19900615',
  '１９９０-０６-１５',
])('%s is read as a day', (typed) => {
  expect(typedDaySchema.parse(typed)).toBe('1990-06-15');
});

test.each(['', '1990-02-30', '1900-02-29', '1990-13-01', '01/02/1990', 'June'])(
  '"%s" is refused with the spelling to use',
  (typed) => {
    expect(typedDaySchema.safeParse(typed).error.issues[0].message).toBe(
      'Enter a real date as YYYY-MM-DD.',
    );
  },
);

test('an optional date may be blank', () => {
  expect(optionalTypedDaySchema.parse('  ')).toBeNull();
});
