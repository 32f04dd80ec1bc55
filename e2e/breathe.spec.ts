import { expect, test, TODAY } from './support/app';

const phase = (page) => page.getByTestId('breath-phase');

/** Starts box breathing on a clock that moves only when told to. */
async function startBox({ app, page }) {
  await app.open();
  await app.button('Breathe').click();
  await app.text('Box breathing').click();
  await expect(phase(page)).toHaveText('Settle in');
  await page.clock.pauseAt(`${TODAY}T09:10:00Z`);
  await app.button('Start').click();
  await expect(phase(page)).toHaveText('Inhale');
}

async function expectOneLogAfter(ms, { app, page }) {
  await page.clock.fastForward(ms);
  await expect(page.getByTestId('routine-card')).toBeVisible();
  await page.clock.resume();
  await expect
    .poll(async () => (await app.stored()).practice)
    .toMatchObject([
      { kind: 'breath', refId: 'box', title: 'Box breathing', seconds: 64, day: TODAY },
    ]);
}

const discWidth = async (page) =>
  (await page.getByTestId('breath-disc').first().boundingBox()).width;

test('acceptance check 9: 4-4-4-4 for 4 cycles appears in Mementos as 64 s', async ({
  app,
  page,
}) => {
  await startBox({ app, page });
  await expectOneLogAfter(64_000, { app, page });
  await app.openTab('Mementos');
  await expect(page.getByTestId('memento')).toHaveText([/Box breathing.*64 s/]);
});

test('after timers stall for 8 s the phase is right, and 64 s are logged', async ({
  app,
  page,
}) => {
  await startBox({ app, page });
  await page.clock.fastForward(8000);
  await expect(phase(page)).toHaveText('Exhale');
  await page.clock.fastForward(55_000);
  await expect(app.text('Cycle 4 of 4')).toBeVisible();
  await expectOneLogAfter(1000, { app, page });
});

test('a locked screen visibly pauses the session, and the time away does not count', async ({
  app,
  page,
}) => {
  await startBox({ app, page });
  await page.clock.fastForward(9000);
  await app.setInFront(false);
  await page.clock.fastForward('05:00');
  await app.setInFront(true);
  await expect(phase(page)).toHaveText('Paused');
  await app.button('Resume').click();
  await expect(phase(page)).toHaveText('Exhale');
  await expectOneLogAfter(55_000, { app, page });
});

test('leaving early asks first, and logs nothing', async ({ app, page }) => {
  await startBox({ app, page });
  await app.button('Close').click();
  await page.clock.resume();
  await app.button('Stay').click();
  await expect(phase(page)).toHaveText('Paused');
  await app.button('Close').click();
  await app.button('End session').click();
  await expect(app.text('Long exhale')).toBeVisible();
  expect((await app.stored()).practice).toEqual([]);
});

test('each phase has its own tone and haptic, and both can be turned off', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    globalThis.cues = { tones: [], taps: 0 };
    HTMLMediaElement.prototype.play = async function () {
      globalThis.cues.tones.push(/tones\/(\w+)/.exec(this.src)[1]);
    };
    navigator.vibrate = () => ++globalThis.cues.taps;
  });
  async function expectPhase(label, cues) {
    await expect(phase(page)).toHaveText(label);
    await page.clock.runFor(900);
    expect(await page.evaluate(() => globalThis.cues)).toEqual(cues);
    await page.evaluate(() => (globalThis.cues = { tones: [], taps: 0 }));
  }

  await startBox({ app, page });
  await expectPhase('Inhale', { tones: ['inhale'], taps: 3 });
  await page.clock.fastForward(3100);
  await expectPhase('Hold', { tones: ['hold1'], taps: 1 });
  await page.clock.fastForward(3100);
  await expectPhase('Exhale', { tones: ['exhale'], taps: 2 });
  for (const name of ['Tones', 'Haptics']) {
    await page.getByRole('checkbox', { name }).click();
    await expect(page.getByRole('checkbox', { name })).not.toBeChecked();
  }
  await page.clock.fastForward(3100);
  await expectPhase('Hold', { tones: [], taps: 0 });
});

test('the circle grows and the screen stays awake, but not while paused', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.wakeLock.request = async () => {
      globalThis.awake = true;
      return { release: () => (globalThis.awake = false) };
    };
  });
  await startBox({ app, page });
  const empty = await discWidth(page);
  await page.clock.runFor(2000);
  expect(await discWidth(page)).toBeGreaterThan(empty * 1.2);
  expect(await page.evaluate(() => globalThis.awake)).toBe(true);

  await app.button('Pause').click();
  await page.clock.runFor(100);
  const held = await discWidth(page);
  await page.clock.runFor(1000);
  expect(await discWidth(page)).toBe(held);
  expect(await page.evaluate(() => globalThis.awake)).toBe(false);
});

test('with reduced motion the circle keeps its size', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startBox({ app, page });
  const before = await discWidth(page);
  await page.clock.runFor(2000);
  expect(await discWidth(page)).toBe(before);
});

test('the free plan has three patterns, also by link', async ({ app, page }) => {
  await app.open('/breathe');
  const locked = page
    .getByRole('button')
    .filter({ has: page.getByRole('img', { name: 'Locked' }) });
  await expect(locked.filter({ hasText: '·' })).toHaveCount(6);
  await app.text('Make a pattern').click();
  await expect(page).toHaveURL(/paywall/);
  for (const path of ['/breathe/triangle', '/pattern']) {
    await app.restart(path);
    await expect(app.button('See Hodie Plus')).toBeVisible();
  }
  await app.restart('/breathe/unknown');
  await expect(app.text("This pattern isn't here")).toBeVisible();
});

test('a paid user makes, edits and deletes a pattern', async ({ app, page }) => {
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  await app.open('/breathe', { setup: { paid: true } });
  await app.text('Make a pattern').click();
  await field('Name').fill('On the train');
  await field('Exhale').fill('0');
  await app.button('Save').click();
  await expect(app.text('A pattern needs an exhale of at least 1 second.')).toBeVisible();
  await field('Exhale').fill('7');
  await app.button('Save').click();

  await app.text('Stress · 4-2-7 · 2 min').click();
  await app.button('Edit pattern').click();
  await field('Cycles').fill('2');
  await app.button('Close').click();
  await app.button('Keep editing').click();
  await app.button('Save').click();
  await expect(app.text('Stress · 4-2-7 · 26 s')).toBeVisible();
  expect((await app.stored()).patterns).toMatchObject([{ name: 'On the train', cycles: 2 }]);

  await app.button('Edit pattern').click();
  await app.button('Delete pattern').click();
  await app.button('Delete').click();
  await expect(app.text('Make a pattern')).toBeVisible();
  await expect.poll(async () => (await app.stored()).patterns).toEqual([]);
});
