import { readdirSync, statSync } from 'node:fs';
import { sampleProfile } from '../dev/sample/sampleRecords';
import { expect, test } from './support/app';
import { untilStored } from './support/practice';
import {
  expectMedia,
  expectPlayingAndLooping,
  followSounds,
  mediaState,
  openScene,
  untilCounting,
  untilPlaying,
} from './support/scenes';

const TITLES = {
  rain: 'Rain',
  shore: 'Shore',
  hearth: 'Hearth',
  wind: 'Mountain wind',
  night: 'Summer night',
  forest: 'Forest morning',
};

// Most of these use the keyboard, which keeps the controls from fading under a slow test.
test.beforeEach(({ page }) => followSounds(page));

for (const [id, title] of Object.entries(TITLES)) {
  test(`${title} plays and loops its picture and its sound`, async ({ app, page }) => {
    await app.open('/moments', { setup: { paid: true } });
    await expect(app.text(title, { exact: true })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Locked' })).toHaveCount(0);
    await openScene(page, title);
    await expectPlayingAndLooping(page);
    for (const kind of ['video', 'audio'])
      expect((await mediaState(page, kind)).src).toContain(`/scenes/${id}`);
  });
}

test('the media total under 25 MB, and none loads until it is shown', async ({ app, page }) => {
  const sizes = readdirSync('assets/scenes').map((name) => statSync(`assets/scenes/${name}`).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(25_000_000);

  const loaded = [];
  page.on('request', (call) => call.url().includes('/scenes/') && loaded.push(call.resourceType()));
  await app.open('/today');
  await app.openTab('Practice');
  await page.waitForLoadState('networkidle');
  expect(loaded).toEqual([]);
  await app.button(/^Moments/).click();
  await expect.poll(() => loaded.length).toBeGreaterThanOrEqual(6);
  expect(new Set(loaded)).toEqual(new Set(['image']));
});

test('four scenes are locked on the free plan, to a tap and to a link', async ({ app, page }) => {
  await app.open('/moments');
  await expect(page.getByRole('img', { name: 'Locked' })).toHaveCount(4);
  await app.button(/^Hearth/).click();
  await expect(page).toHaveURL(/paywall/);
  await app.restart('/moments/hearth');
  await expect(app.button('See Hodie Plus')).toBeVisible();
  await app.restart('/moments/moon');
  await expect(app.text("This scene isn't here")).toBeVisible();
});

test('the timer fades the sound, ends the scene and leaves a memento', async ({ app, page }) => {
  await app.open('/moments');
  await openScene(page);
  await untilPlaying(page);
  await app.button('Pause').press('Enter');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.getByRole('radio', { name: '5 minutes' }).press('Enter');
  await app.button('Play').press('Enter');
  await expect(app.text('5 min left')).toBeVisible();
  await expectMedia(page, 'video').toMatchObject({ paused: false });
  await untilCounting(page);

  await page.clock.fastForward('04:45');
  await expect(app.text('Fading out')).toBeVisible();
  await expectMedia(page, 'audio').toMatchObject({ volume: expect.closeTo(0.225) });
  await page.clock.fastForward('00:16');
  await page.clock.resume();
  await expect(app.text('5 min saved to Mementos')).toBeVisible();
  await expectMedia(page, 'audio').toBeNull();
  await expectMedia(page, 'video').toMatchObject({ paused: true });

  await app.button('Close').click();
  await app.restart('/mementos');
  await expect(app.button(/Rain/)).toContainText('5 min');
  expect((await app.stored()).practice).toMatchObject([{ kind: 'moment', refId: 'rain' }]);
});

test('closing releases the players and logs only the time played', async ({ app, page }) => {
  await app.open('/moments');
  await openScene(page);
  await untilCounting(page);
  await page.clock.fastForward('02:40');
  await app.button('Pause').press('Enter');
  await page.clock.fastForward('30:00');
  await app.button('Close').press('Enter');
  for (const kind of ['video', 'audio']) await expectMedia(page, kind).toBeNull();
  await untilStored(page, 'practice_finished');
  await app.restart('/mementos');
  await expect(app.button(/Rain/)).toContainText('3 min');
});

test('the sound goes on in the background, and its log outlives a kill', async ({ app, page }) => {
  await app.open('/moments');
  await openScene(page);
  await untilCounting(page);
  await app.setInFront(false);
  await page.clock.fastForward('39:40');
  await untilStored(page, '"refId":"rain"');
  await expectMedia(page, 'audio').toMatchObject({ paused: false });
  await app.restart('/mementos');
  await expect(app.button(/Rain/)).toContainText('40 min');
});

test('the controls fade, return on a tap, and stay for the keyboard', async ({ app, page }) => {
  const controls = page.getByTestId('scene-controls');
  await app.open('/moments');
  await app.button(/^Rain/).click();
  await expect(controls).toHaveCSS('opacity', '0');

  // On the unseen Close button, which must not take the tap.
  await page.mouse.click(34, 34);
  await expect(controls).toHaveCSS('opacity', '1');
  await expect(controls).toHaveCSS('opacity', '0');

  await page.keyboard.press('Tab');
  await expect(controls).toHaveCSS('opacity', '1');
  await page.clock.fastForward('00:20');
  await expect(controls).toHaveAttribute('style', /opacity: 1/);
});

test('the volume and the timer are remembered', async ({ app, page }) => {
  await app.open('/moments');
  await openScene(page);
  await page.getByRole('slider', { name: 'Volume' }).press('ArrowLeft');
  await expectMedia(page, 'audio').toMatchObject({ volume: 0.85 });
  await page.getByRole('radio', { name: '20 minutes' }).press('Enter');
  await untilStored(page, '"timerMinutes":20');
  await app.restart('/moments');
  await openScene(page, 'Shore');
  await expect(app.text('20 min left')).toBeVisible();
  await expectMedia(page, 'audio').toMatchObject({ volume: 0.85 });
});

test('with sounds off only the picture plays, until they are turned on', async ({ app, page }) => {
  await app.open('/moments', { records: { profile: [{ ...sampleProfile(), soundsOn: false }] } });
  await openScene(page);
  await untilPlaying(page, 'video');
  expect(await mediaState(page, 'audio')).toBeNull();
  await app.button('Turn on sounds').press('Enter');
  await untilPlaying(page);
});

test('with reduced motion the poster stands still while the sound plays', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('/moments');
  await openScene(page);
  await untilPlaying(page);
  expect(await mediaState(page, 'video')).toBeNull();
});

test('media that fails is named, and can be tried again', async ({ app, page }) => {
  const media = /\.(mp4|m4a)$/;
  await page.route(media, (route) => route.fulfill({ body: 'Not media' }));
  await app.open('/moments');
  await openScene(page);
  await expect(app.text("This scene's picture and sound couldn't be played.")).toBeVisible();
  await page.unroute(media);
  await app.button('Try again').press('Enter');
  for (const kind of ['video', 'audio']) await untilPlaying(page, kind);
  await expect(page.getByRole('alert')).toBeHidden();
});

test("an unlocked scene's sound plays while a breathing session runs", async ({ app, page }) => {
  await app.open('/breathe/box');
  await app.button('Scene sound: none').click();
  await expect(page.getByRole('radio')).toHaveText([/None/, /Rain/, /Shore/]);
  await page.getByRole('radio', { name: 'Shore' }).click();
  await expect(app.button('Scene sound: Shore')).toBeVisible();
  expect(await mediaState(page, 'audio')).toBeNull();
  await app.button('Start').click();
  await untilPlaying(page);
  expect((await mediaState(page, 'audio')).src).toContain('/scenes/shore');
  await app.button('Pause').click();
  await expectMedia(page, 'audio').toBeNull();
});
