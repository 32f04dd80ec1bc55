import { cpSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { filesOf } from '../contract/content/scene';
import { spawnTemporaryStack } from '../dev/server/spawn';
import { sealPack } from '../scripts/pack/seal';
import { draftPack, PACK_QUOTE, PACK_SCENE } from '../test/samplePack';
import { expect, test as appTest } from './support/app';
import { expectPlayingAndLooping, followSounds, openScene } from './support/scenes';
import { FAILED_REQUESTS } from './support/server';

const CHECK = /^Check for new content/;
const ARRIVED = 'Downloaded: 1 quote, 1 book, 1 scene';

const bundledLike = (name) =>
  join(
    'assets/scenes',
    readdirSync('assets/scenes').find((each) => extname(each) === extname(name)),
  );

/** The real server, with a pack in its folder. */
const test = appTest.extend({
  async publisher({ sites }, provide, testInfo) {
    const folder = testInfo.outputPath('content');
    mkdirSync(folder);
    for (const name of filesOf(PACK_SCENE)) cpSync(bundledLike(name), join(folder, name));
    writeFileSync(join(folder, 'pack.json'), JSON.stringify(draftPack()));
    sealPack(folder);
    const stack = await spawnTemporaryStack({
      CONTENT_DIR: folder,
      WEB_ORIGINS: await sites.urlOf('dev'),
    });
    await provide({ folder, setup: { serverUrl: stack.url }, stop: stack.stop });
    await stack.stop();
  },
});

test('a new quote, book and scene arrive, then work offline', async ({ app, page, publisher }) => {
  await followSounds(page);
  // The next day is the 366th of its year, whose quote is the first one past the bundled 366.
  await app.open('/settings', { setup: publisher.setup, now: '2028-12-30T09:00:00Z' });
  await app.button(CHECK).click();
  await expect(app.text(ARRIVED)).toBeVisible();

  const secondAnswer = page.waitForResponse(/\/content$/);
  await app.button(CHECK).click();
  await expect(app.text('There is nothing new for now')).toBeVisible();
  expect((await secondAnswer).status()).toBe(304);

  await publisher.stop();
  await page.clock.setSystemTime('2028-12-31T09:00:00Z');
  await app.restart('/today');
  await expect(page.getByTestId('daily-quote')).toContainText(PACK_QUOTE.text);

  await app.restart('/library');
  await app.button(/On Anger/).click();
  await app.button(/The cure/).click();
  await expect(app.text('Its first rush is the worst of it.')).toBeVisible();

  await app.restart('/moments');
  await expect(app.button(PACK_SCENE.title).locator('img')).toHaveJSProperty('naturalWidth', 864);
  await openScene(page, PACK_SCENE.title);
  await expectPlayingAndLooping(page);
});

test('a pack with a damaged file changes nothing', async ({ app, publisher }) => {
  const sound = join(publisher.folder, PACK_SCENE.audioAsset);
  writeFileSync(sound, Buffer.alloc(statSync(sound).size));
  await app.open('/settings', { setup: publisher.setup });
  await app.button(CHECK).click();
  await expect(app.text('nothing has changed')).toBeVisible();
  await app.restart('/settings');
  await expect(app.button(CHECK)).not.toContainText('Downloaded');
});

test('deleting all data takes the downloads too', async ({ app, page, publisher }) => {
  const storedFiles = () =>
    page.evaluate(async () => {
      const answer = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await answer(indexedDB.open('hodie-downloads'));
      return answer(database.transaction('files').objectStore('files').count());
    });
  await app.open('/settings', { setup: publisher.setup });
  await app.button(CHECK).click();
  await expect(app.text(ARRIVED)).toBeVisible();
  expect(await storedFiles()).toBe(4);
  await app.button('Delete all data').click();
  await page.getByRole('textbox').fill('DELETE');
  await app.button(/^Delete/).click();
  await expect.poll(storedFiles).toBe(0);
});

test.describe('with the server away', () => {
  test.use({ expectedConsole: FAILED_REQUESTS });

  test('the check says so', async ({ app, publisher }) => {
    await publisher.stop();
    await app.open('/settings', { setup: publisher.setup });
    await app.button(CHECK).click();
    await expect(app.text("The server couldn't be reached.")).toBeVisible();
  });
});

test('a build without a server has no such row', async ({ app }) => {
  await app.open('/settings');
  await expect(app.button('Send feedback')).toBeVisible();
  await expect(app.button(CHECK)).toHaveCount(0);
});
