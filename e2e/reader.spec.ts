import { expect, test } from './support/app';

const FIRST = 'Of all the things there are, some are in our control and some are not.';
const LATER = 'The things in our control are free by nature.';

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const sentence = (page, name) => page.getByRole('checkbox', { name });
const positionIn = async (app) => (await app.stored()).positions[0];

/** Scrolls until a heading has just passed the top of the page. */
const readPast = (page, name) =>
  heading(page, name).evaluate((element) => {
    const reader = element.closest('[data-testid=reader]');
    reader.scrollTop += element.getBoundingClientRect().bottom - reader.getBoundingClientRect().top;
  });

const distanceFromTop = async (page, name) =>
  Math.abs(
    (await heading(page, name).boundingBox()).y - (await shown(page, 'reader').boundingBox()).y,
  );

test('the place holds through a change of size or width, and a restart', async ({ app, page }) => {
  await app.open('/book/handbook/06');
  await expect(app.text('Next chapter')).toBeVisible();
  await readPast(page, 'Two handles');
  await expect(shown(page, 'place')).toHaveText('Handbook 43');
  const expectSamePlace = () =>
    expect.poll(() => distanceFromTop(page, 'Two handles')).toBeLessThan(60);

  await app.button('Text size and theme').click();
  for (const size of [20, 22, 24, 26, 28, 30, 32]) {
    await app.button('Larger text').click();
    await expect(app.text(`Size ${size}`)).toBeVisible();
  }
  await expect(app.button('Larger text')).toBeDisabled();
  await app.button('Close').click();
  await expectSamePlace();
  await page.setViewportSize({ width: 844, height: 390 });
  await expectSamePlace();

  await expect.poll(async () => (await app.stored()).profile[0].readerFontSize).toBe(32);
  await expect.poll(async () => (await positionIn(app))?.offset).toBeGreaterThan(0);
  await app.restart('/library');
  await app.text('Continue reading').click();
  await expectSamePlace();
  await expect(app.text('Every situation comes')).toHaveCSS('font-size', '32px');
});

test('next, previous and the list turn chapters, and the last finishes the book', async ({
  app,
  page,
}) => {
  await app.open('/book/handbook');
  await app.button('Start reading').click();
  await app.text('Next chapter').click();
  await expect(heading(page, 'Wanting what happens')).toBeInViewport();
  await app.button('Previous chapter').click();
  await expect(heading(page, 'What is in our control')).toBeInViewport();

  await app.button('Chapters').click();
  await app.text('The contest is now').click();
  await app.text('Close the book').click();
  await expect(app.text('Finished', { exact: true })).toBeVisible();
  await app.button('Read again').click();
  await expect(shown(page, 'place')).toHaveText('Handbook 1');
});

test('looking at a passage keeps the saved place, and reading on moves it', async ({
  app,
  page,
}) => {
  const saved = { bookId: 'handbook', chapterId: '02', offset: 900 };
  const records = { positions: [{ ...saved, updatedAt: '2025-06-01T00:00:00.000Z' }] };
  await app.open('/passage/handbook/27', { records });
  await expect(heading(page, 'The target')).toBeInViewport();
  await page.clock.runFor(2000);
  expect(await positionIn(app)).toMatchObject(saved);

  await expect(app.text('Next chapter')).toBeVisible();
  await readPast(page, 'Duties and relationships');
  await expect.poll(() => positionIn(app)).toMatchObject({ chapterId: '04' });
});

test('a long press with a mouse offers the sentences, and the chosen stay marked until removed', async ({
  app,
  page,
}) => {
  await app.open('/book/handbook/01');
  await shown(page, 'paragraph').first().hover();
  await page.mouse.down();
  await expect(app.button('Save highlight')).toBeDisabled();
  await page.mouse.up();
  await sentence(page, LATER).click();
  await sentence(page, FIRST).click();
  await app.button('Save highlight').click();
  await expect
    .poll(async () => (await app.stored()).savedQuotes)
    .toMatchObject([
      {
        quoteId: null,
        text: `${FIRST} … ${LATER}`,
        author: 'Epictetus',
        source: 'Handbook 1',
        passage: { bookId: 'handbook', reference: '1' },
      },
    ]);

  await app.restart('/book/handbook/01');
  await expect(shown(page, 'highlight')).toHaveText([FIRST, LATER]);
  await page.getByRole('button', { name: 'Has a highlight' }).click();
  await app.button('Remove highlight').click();
  await expect(shown(page, 'highlight')).toHaveCount(0);
  await expect.poll(async () => (await app.stored()).savedQuotes).toEqual([]);
});

test('a highlight is made by keyboard, going on from where the link landed', async ({
  app,
  page,
}) => {
  await app.open('/passage/handbook/42');
  await expect(app.text('Next chapter')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Start from there' })).toBeFocused();
  await page.keyboard.press('Enter');
  await sentence(page, 'Each time').press('Space');
  await app.button('Save highlight').press('Enter');
  await app.button('Copy highlight').press('Escape');
  await expect(page.getByRole('button', { name: /^Has a highlight. Start/ })).toBeFocused();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, permissions: ['clipboard-read', 'clipboard-write'] });

  test('a long press makes a highlight to copy, share and write about', async ({ app, page }) => {
    await page.addInitScript(() => (navigator.share = async (data) => (globalThis.shared = data)));
    await app.open('/book/handbook/01');
    const paragraph = shown(page, 'paragraph').first();
    const { x, y } = await paragraph.boundingBox();
    const devtools = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x: x + 50, y: y + 50 });
    await expect(sentence(page, FIRST)).toBeVisible();
    await touch('touchEnd');
    await sentence(page, FIRST).tap();
    await app.button('Save highlight').tap();

    const quoted = `“${FIRST}”\n— Epictetus, Handbook 1`;
    await app.button('Copy highlight').tap();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(quoted);
    await paragraph.tap();
    await app.button('Share highlight').tap();
    await expect.poll(() => page.evaluate(() => globalThis.shared?.text)).toBe(quoted);
    await paragraph.tap();
    await app.button('Start a journal entry').tap();
    await expect(page.getByLabel('Entry text')).toHaveValue(`${quoted}\n\n`);
  });
});
