import { expect } from './app';
import { readBrowserStorage } from './browserStorage';

const WORRIES = ['The talk on Thursday', 'Whether they will like it', 'The call I owe Sam'];

/** Types an answer to a question, and goes on with the named button. */
export async function answer({ app, page }, question, text, then = 'Next') {
  await page.getByRole('textbox', { name: question }).fill(text);
  await app.button(then).click();
}

/** From the introduction of the dichotomy of control to a full list. */
export async function listWorries({ app, page }) {
  await app.button('Begin').click();
  for (const worry of WORRIES)
    await answer({ app, page }, 'What is worrying you?', worry, 'Add to the list');
}

/** On from there, with the first two worries sorted. */
export async function sortWorries({ app, page }) {
  await listWorries({ app, page });
  await app.button('Next').click();
  await app.button('In my control').click();
  await app.button('Not in my control').click();
}

/** From the morning routine's quote, past the breath, to its end. */
export async function doMorning({ app, page }) {
  await app.button('Next').click();
  await app.button('Skip').click();
  await answer({ app, page }, 'What matters today?', 'Give the talk my whole attention.');
  await answer(
    { app, page },
    'What may go wrong',
    'I may rush. I will stop and breathe.',
    'Finish',
  );
}

export const untilStored = (page, text) =>
  expect.poll(async () => (await readBrowserStorage(page)).join()).toContain(text);

/** Two taps in one place, with the app's clock stopped so that they are close on any machine. */
export async function doubleTap(page, target) {
  await target.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await target.dblclick({ delay: 50 });
  await page.clock.resume();
}
