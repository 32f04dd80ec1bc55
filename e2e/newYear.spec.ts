import { entryOn } from '../test/pastRecords';
import { habit, marked } from '../test/planRecords';
import { expect, test } from './support/app';

const EVE = '2025-12-31';

const late = {
  now: `${EVE}T23:50:00Z`,
  records: {
    habits: [habit('Walk', EVE)],
    checks: marked('walk', [EVE]),
    entries: [entryOn(EVE, { mood: 4 })],
  },
};

const untilMorning = (page) => page.clock.fastForward('08:00:00');

for (const [what, path, begun, day] of [
  ['a blank page', '/journal/new', '', '2026-01-01'],
  ['an entry begun before midnight', '/journal/new', 'Late', EVE],
  ['a blank page for a chosen day', '/journal/new?day=2025-12-25', '', '2025-12-25'],
  ['a stored entry', `/journal/entry-${EVE}`, '', EVE],
]) {
  test(`${what}, left open overnight, is kept under ${day}`, async ({ app, page }) => {
    const body = page.getByLabel('Entry text');
    await app.open(path, late);
    await body.pressSequentially(begun);
    await untilMorning(page);
    await body.fill('Morning');
    await expect
      .poll(async () => (await app.stored()).entries)
      .toContainEqual(expect.objectContaining({ body: 'Morning', day }));
  });
}

test("a habit's calendar turns to January, and its streak runs on", async ({ app, page }) => {
  await app.open('/habits/walk', late);
  await expect(app.text('December 2025')).toBeVisible();
  await untilMorning(page);
  await app.button(/ 1 January 2026, still open/).click();
  await expect(page.getByRole('group', { name: 'Day streak: 2' })).toBeVisible();
});

test('the year in moods turns to the new year', async ({ app, page }) => {
  await app.open('/insights', late);
  await expect(page.getByRole('img', { name: 'Moods in 2025' })).toBeVisible();
  await untilMorning(page);
  await expect(page.getByRole('img', { name: 'Moods in 2026' })).toBeVisible();
});
