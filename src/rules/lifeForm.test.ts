import { lifeFormSchema } from './lifeForm';

const check = (fields) =>
  lifeFormSchema('2025-06-15').safeParse({
    birthDate: '1990-06-15',
    lifespanYears: '80',
    ...fields,
  });

test.each([
  [' ', 'Enter your birth date.'],
  ['1990-02-30', 'Enter a real date as YYYY-MM-DD.'],
  ['soon', 'Enter a real date as YYYY-MM-DD.'],
  ['2025-06-15', 'Enter a date in the past.'],
  ['2031-01-01', 'Enter a date in the past.'],
  ['1905-06-14', 'Enter a date within the last 120 years.'],
])('the birth date "%s" is refused', (birthDate, message) => {
  expect(check({ birthDate }).error.issues[0]).toMatchObject({ path: ['birthDate'], message });
});

test.each(['', '39', '121', '80.5', '-80', '1e2', '0x50', 'eighty'])(
  'the lifespan "%s" is refused',
  (lifespanYears) => {
    expect(check({ lifespanYears }).error.issues).toMatchObject([
      { path: ['lifespanYears'], message: 'Enter a whole number from 40 to 120.' },
    ]);
  },
);

test('both ends of each range are allowed', () => {
  expect(check({ birthDate: '1905/6/15', lifespanYears: ' 120 ' }).data).toEqual({
    birthDate: '1905-06-15',
    lifespanYears: 120,
  });
  expect(check({ birthDate: '2025-06-14', lifespanYears: '４０' }).data).toEqual({
    birthDate: '2025-06-14',
    lifespanYears: 40,
  });
});

test.each(['٨٥', '۸۵'])(
  'the lifespan "%s", in Arabic or Persian digits, is 85',
  (lifespanYears) => {
    expect(check({ lifespanYears }).data.lifespanYears).toBe(85);
  },
);
