import { addDays } from '../src/rules/days';
import { newHabit } from '../src/rules/records/habit';
import { DELETED, entryOn, practiceOn } from '../test/pastRecords';
import { expect, test } from './support/app';

const FORTNIGHT = Array.from({ length: 14 }, (_, offset) => addDays('2025-06-01', offset));
const BEGAN = new Date('2025-06-01T12:00:00Z');

const checksOf = (habitId, count) =>
  FORTNIGHT.slice(0, count).map((date) => ({
    habitId,
    date,
    done: true,
    rest: false,
    updatedAt: BEGAN.toISOString(),
  }));

const records = {
  entries: [
    ...FORTNIGHT.map((day, place) => entryOn(day, { mood: place < 7 ? 5 : 2 })),
    entryOn('2025-06-15', { mood: 1, ...DELETED }),
    entryOn('2024-12-24', { mood: 3 }),
  ],
  practice: [
    practiceOn('2025-06-08', { seconds: 300 }),
    practiceOn('2025-06-09', { seconds: 600 }),
    practiceOn('2025-06-15'),
  ],
  habits: ['Walk', 'Read'].map((name) =>
    newHabit({ id: name, name, startDay: FORTNIGHT[0] }, BEGAN),
  ),
  checks: [...checksOf('Walk', 7), ...checksOf('Read', 6)],
};

const chart = (page, name) => page.getByRole('img', { name });

test('mood over time and the year of moods say their figures, without deleted entries', async ({
  app,
  page,
}) => {
  await app.open('/mementos', { records });
  await app.button('Insights').click();
  await expect(app.text('Steady, 3.4 of 5')).toBeVisible();
  await expect(
    chart(page, /^Mood by day.* 7 Jun: 5.0; 8 Jun: 2.0;.* 14 Jun: 2.0\.$/),
  ).toBeVisible();
  await page.getByRole('radio', { name: '12 months' }).click();
  await expect(chart(page, 'Mood by month, from 1 to 5. Dec: 3.0; Jun: 3.5.')).toBeVisible();
  await expect(
    chart(page, /^Moods in 2025. Heavy: 0 days; Low: 7 days;.* Bright: 7 days/),
  ).toBeVisible();
  await app.button('Previous year').click();
  await expect(chart(page, /^Moods in 2024.* Steady: 1 day;/)).toBeVisible();
  await expect(app.button('Previous year')).toBeDisabled();
});

test('a habit is compared only with enough days, and never as a cause', async ({ app, page }) => {
  await app.open('/insights', { records });
  await expect(page.getByTestId('habit-moods')).toHaveText([
    /Walk.*With it, 7 days.*5\.0.*Without it, 7 days.*2\.0/,
  ]);
  await expect(app.text('does not show that one causes the other')).toBeVisible();
});

for (const [locale, weeks] of [
  ['en-GB', 'Week of 2 Jun: 5; Week of 9 Jun: 11.'],
  ['en-US', 'Week of Jun 8: 15; Week of Jun 15: 1.'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test("practice minutes add up by the locale's weeks", async ({ app, page }) => {
      await app.open('/insights', { records });
      await expect(chart(page, weeks)).toBeVisible();
    });
  });
}

test.describe('de-DE', () => {
  test.use({ locale: 'de-DE' });
  test("an average mood has the locale's decimal mark", async ({ app }) => {
    await app.open('/insights', { records });
    await expect(app.text('Steady, 3,4 of 5')).toBeVisible();
  });
});
