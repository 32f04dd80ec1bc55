import { Directory, File, Paths } from 'expo-file-system';
import { PACK_LIMITS } from '../../contract/content/pack';
import { filesOf } from '../../contract/content/scene';
import { describeFile } from '../../scripts/pack/seal';
import { draftPack, PACK_QUOTE, PACK_SCENE } from '../../test/samplePack';
import { openTestCore } from '../../test/testCore';
import { addDays } from '../rules/days';
import { createDownloads } from '../services/downloads/adapter';
import { folder } from '../services/downloads/folder';
import { createContent } from './content';
import { createQuotes } from './quotes';
import { createSubscription } from './subscription';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (...args) => jest.requireActual('node:crypto').webcrypto.subtle.digest(...args),
}));

const SERVER = 'http://server.invalid';
const VIDEO = `/${PACK_SCENE.videoAsset}`;
const directory = new Directory(Paths.document, 'downloads');
const onDevice = () => (directory.exists ? directory.list().map(({ name }) => name) : []).sort();
const never = () => new Promise(() => {});

/** By path under /content: a body, or a function that gives one. */
let served;

function publish(changes, take = 'first') {
  const media = filesOf(PACK_SCENE).map((name) => [name, `${take} ${name}`]);
  const files = media.map(([name, body]) => [name, describeFile(Buffer.from(body))]);
  served = Object.fromEntries(media.map(([name, body]) => [`/${name}`, body]));
  served[''] = JSON.stringify(draftPack({ files: Object.fromEntries(files), ...changes }));
}

/** Resolves once the video is asked for, with the function that sends it. */
function holdVideo() {
  const body = served[VIDEO];
  return new Promise((asked) => {
    served[VIDEO] = () => new Promise((send) => asked(() => send(body)));
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  await folder.keepOnly([]);
  publish();
  globalThis.fetch = jest.fn(async (url, { headers }) => {
    const found = served[url.replace(`${SERVER}/content`, '')];
    const body = Buffer.from((typeof found === 'function' ? await found() : found) ?? '');
    const ETag = describeFile(body).sha256;
    const chunks = [body.subarray(0, 5), body.subarray(5)];
    return {
      status: !found ? 404 : headers?.['If-None-Match'] === ETag ? 304 : 200,
      headers: new Headers({ ETag }),
      body: { getReader: () => ({ read: async () => ({ value: chunks.shift() }) }) },
    };
  });
});

async function start({ values } = {}) {
  const app = await openTestCore(
    (core) => {
      const content = createContent(core);
      return { content, quotes: createQuotes(core, content, createSubscription(core)) };
    },
    { values, services: { downloads: createDownloads(SERVER) } },
  );
  await app.content.loadForStart();
  return app;
}

async function startWithPack() {
  const app = await start();
  expect(await app.content.refresh()).toBe('saved');
  return app;
}

test('without a pack, start-up reads no file and asks no server', async () => {
  const read = jest.spyOn(folder, 'readText');
  await start();
  expect([read.mock.calls, fetch.mock.calls]).toEqual([[], []]);
});

test('a pack is there after a restart, with its media on the device', async () => {
  const app = await startWithPack();
  fetch.mockClear();
  const { quotes, books, scenes } = (await start(app)).content.getState();
  expect([quotes, books[0].title]).toEqual([[PACK_QUOTE], 'On Anger']);
  expect(await new File(scenes[0].videoAsset).text()).toBe('first scenes/lake.mp4');
  expect(fetch).not.toHaveBeenCalled();
});

test("refreshing at noon leaves the morning's quote, and changes tomorrow's", async () => {
  const { quotes, content, calendar } = await start();
  quotes.watch();
  const days = [0, 1].map((ahead) => addDays(calendar.getState().today, ahead));
  const before = days.map(quotes.forDay);
  publish({ quotes: before.map((quote) => ({ ...quote, text: 'Reworded.' })) });
  await content.refresh();
  expect(days.map((day) => quotes.forDay(day).text)).toEqual([before[0].text, 'Reworded.']);
});

test('a newer pack takes the place of the old one, and only new media is fetched', async () => {
  const { content } = await startWithPack();
  publish({ version: 2, books: [] });
  fetch.mockClear();
  await Promise.all([content.refresh(), content.refresh()]);
  expect(fetch).toHaveBeenCalledTimes(1);
  expect(content.getState()).toMatchObject({ books: [], scenes: [{ id: 'lake' }] });
  publish({ version: 3, scenes: [], files: {} });
  await content.refresh();
  expect(onDevice()).toEqual(['pack-3.json']);
});

test.each([
  ['the same pack', () => publish({ version: 5 }), /nothingNew/],
  ['the same version', () => publish({ version: 5, quotes: [] }), /nothingNew/],
  ['an older pack', () => publish({ version: 4, quotes: [] }), /nothingNew/],
  ['no pack', () => (served = {}), /nothingNew/],
  ['a later format', () => publish({ version: 6, format: 2 }), /newer version of Hodie/],
  ['a bad item', () => publish({ version: 6, prompts: [{ id: 'p' }] }), /nothing has changed/],
  ['half a pack', () => (served[''] = served[''].slice(0, 200)), /nothing has changed/],
  ['a huge pack', () => (served[''] += ' '.repeat(PACK_LIMITS.packBytes)), /nothing has changed/],
  ['a missing file', () => delete served[VIDEO], /nothing has changed/],
  ['half a file', () => (served[VIDEO] = served[VIDEO].slice(0, 9)), /nothing has changed/],
  ['a longer file', () => (served[VIDEO] += 'more'), /nothing has changed/],
  ['another file', () => (served[VIDEO] = served[VIDEO].toUpperCase()), /nothing has changed/],
  ['a full disk', () => jest.spyOn(folder, 'write').mockRejectedValue(new Error('Full')), /Full/],
])('%s changes nothing', async (_name, spoil, answer) => {
  publish({ version: 5 });
  const app = await startWithPack();
  const before = [app.content.getState(), onDevice()];
  publish({ version: 6, quotes: [] }, 'second');
  spoil();
  expect(await app.content.refresh().catch(({ message }) => message)).toMatch(answer);
  expect([app.content.getState(), onDevice()]).toEqual(before);
  expect((await start(app)).content.getState()).toEqual(before[0]);
});

test('killed half way, the app has the old pack, and the next check goes on from there', async () => {
  const killed = await startWithPack();
  publish({ version: 2, quotes: [] }, 'second');
  void killed.content.refresh();
  await holdVideo();
  expect(killed.content.getState().quotes).toEqual([PACK_QUOTE]);

  const { content } = await start(killed);
  expect(content.getState()).toEqual(killed.content.getState());
  publish({ version: 2, quotes: [] }, 'second');
  delete served[`/${PACK_SCENE.posterAsset}`];
  expect(await content.refresh()).toBe('saved');
  expect(onDevice()).toHaveLength(4);
});

test('a server that falls silent is given up on', async () => {
  const { content } = await start();
  fetch.mockImplementation(
    (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const failure = content.refresh().catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(30_000);
  expect([await failure, content.progress.getState().checking]).toEqual(['late', false]);
});

test('deleting everything during a download leaves no file', async () => {
  const { content, services } = await start();
  const refreshing = content.refresh();
  const sendVideo = await holdVideo();
  await services.downloads.clear();
  sendVideo();
  await expect(refreshing).rejects.toThrow('stopped');
  expect(onDevice()).toEqual([]);
});

test.each([
  ['gone, as on a restored phone', () => directory.delete(), []],
  ['damaged', () => new File(directory, 'pack-1.json').write('{"for'), []],
  ['missing a video', ({ scenes }) => new File(scenes[0].videoAsset).delete(), [PACK_QUOTE]],
])('the app opens when its pack is %s, and a check mends it', async (_name, harm, quotes) => {
  const earlier = await startWithPack();
  harm(earlier.content.getState());
  const { content } = await start(earlier);
  expect(content.getState()).toMatchObject({ quotes, scenes: [] });
  expect(await content.refresh()).toBe('saved');
  expect(content.getState()).toEqual(earlier.content.getState());
});

test('the app opens when reading its pack never ends', async () => {
  const earlier = await startWithPack();
  jest.spyOn(folder, 'readText').mockImplementation(never);
  const starting = start(earlier);
  await jest.advanceTimersByTimeAsync(2000);
  expect((await starting).content.getState().quotes).toEqual([]);
});
