import quotes from '../src/data/quotes.json';
import { newHabit } from '../src/rules/records/habit';
import { expect, test } from './support/app';

const paid = { setup: { paid: true } };
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const button = (page, name) => page.getByRole('button', { name });

test('acceptance check 10: when the plan expires, books are locked and 8 habits stay', async ({
  app,
  page,
}) => {
  const habits = [...'ABCDEFGH'].map((id) =>
    newHabit({ id, name: `Habit ${id}` }, new Date('2025-06-01')),
  );
  await app.open('/practice', { ...paid, records: { habits } });
  await button(page, 'Library').click();
  await expect(button(page, /^Meditations/)).toBeVisible();
  const locks = page.getByRole('img', { name: 'Locked' });
  await expect(locks).toHaveCount(0);

  await page.evaluate(() => globalThis.hodieFakes.billing.expire());
  await expect(locks).toHaveCount(5);
  await expect(button(page, /^Handbook/)).not.toHaveAccessibleName(/locked/);

  await app.button('Back').click();
  await app.openTab('Plan');
  for (const { name } of habits) await expect(app.text(name, { exact: true })).toBeVisible();
});

test("a locked book's page has its credit, and its chapters lead to the paywall", async ({
  app,
  page,
}) => {
  await app.open('/book/meditations');
  for (const words of [/An AI model translated.*no scholar/, 'Leopold', /Perseus.*CC BY-SA 4.0/])
    await expect(app.text(words)).toBeVisible();
  await button(page, 'The spirit within').click();
  await expect(page).toHaveURL(/paywall/);

  await app.restart('/book/meditations/03');
  await expect(app.text('This book is part of Hodie Plus.')).toBeVisible();
  await expect(shown(page, 'paragraph')).toHaveCount(0);
});

test('a wrong link ends kindly, and a wrong place in a chapter is ignored', async ({
  app,
  page,
}) => {
  await app.open('/book/handbook/01?at=nowhere&find=%28');
  await expect(shown(page, 'place')).toHaveText('Handbook 1');
  for (const [path, what] of [
    ['/book/constructor', 'book'],
    ['/book/handbook/99', 'chapter'],
    ['/passage/handbook/54', 'passage'],
  ]) {
    await app.restart(path);
    await expect(app.text(`This ${what} isn't here`)).toBeVisible();
  }
});

test("today's quote opens its one paragraph, and once unlocked, the chapter there", async ({
  app,
  page,
}) => {
  const quote = quotes.find(({ source }) => source === 'Letters 47');
  await app.open('/today', { setup: {}, now: Date.UTC(2025, 0, quote.dayIndex, 9) });
  await app.text(quote.source).click();
  await expect(shown(page, 'found')).toHaveText(quote.text);
  await expect(shown(page, 'paragraph')).toHaveCount(1);
  await expect(app.button('Unlock with Hodie Plus')).toBeVisible();

  await page.evaluate(() => globalThis.hodieFakes.billing.purchase('plus-yearly'));
  await expect(app.text('Next chapter')).toBeVisible();
  await expect(shown(page, 'found')).toBeInViewport();
});

test('the note on suicide opens its chapter, and is in sight when a link lands further on', async ({
  app,
  page,
}) => {
  await app.open('/book/meditations/04', paid);
  await expect(shown(page, 'place')).toHaveText('Meditations 4.1');
  await expect(app.button('Get help now')).toHaveCount(0);

  await app.restart('/book/meditations/05');
  await expect(app.button('Get help now')).toBeInViewport();

  await app.restart('/passage/meditations/5.29');
  const passage = page.getByRole('heading', { name: '5.29' });
  await expect(passage).toBeInViewport();
  await expect(app.button('Get help now')).toBeInViewport();
  await app.button('Get help now').click();
  await expect(page).toHaveURL(/help/);

  await page.goBack();
  await app.button('Dismiss note').click();
  await expect(app.button('Get help now')).not.toBeInViewport();
  await expect(passage).toBeInViewport();
});

test('search covers only unlocked books, and opens a result at its words', async ({
  app,
  page,
}) => {
  await app.open('/library', paid);
  await app.button('Search the library').click();
  await page.getByLabel('Search the books').fill('BITTER cucúmber');
  await button(page, 'Meditations 8.50').click();
  await expect(shown(page, 'place')).toHaveText('Meditations 8.50');
  await expect(shown(page, 'found')).toHaveText('bitter cucumber');
  await expect(shown(page, 'found')).toBeInViewport();

  await app.button('Back').click();
  await page.evaluate(() => globalThis.hodieFakes.billing.expire());
  await expect(app.text('Nothing found')).toBeVisible();
  await expect(app.text('also searches 5 more books')).toBeVisible();
});

test('results from passages on suicide come under the note', async ({ app, page }) => {
  await app.open('/library/search', paid);
  await page.getByLabel('Search the books').fill('5.29');
  await expect(shown(page, 'result')).toHaveCount(1);
  await expect(app.button('Get help now')).toBeInViewport();
});

test.describe('when a chapter fails to load', () => {
  test.use({ expectedConsole: /Failed to load resource/ });

  test('it says so, and a second try reads only that chapter', async ({ app, page }) => {
    const asked = [];
    await page.route('**/*.md', (route) =>
      asked.push(route.request().url()) === 1 ? route.abort() : route.continue(),
    );
    await app.open('/library');
    await button(page, 'Start here').click();
    await app.button('Try again').click();
    await expect(shown(page, 'place')).toHaveText('Handbook 1');
    expect(asked).toEqual(Array(2).fill(expect.stringContaining('handbook/01')));
  });
});
