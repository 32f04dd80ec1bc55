import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { sampleProfile } from '../../dev/sample/sampleRecords';
import { openTestCore } from '../../test/testCore';
import { openSoundLoop } from '../services/soundLoop';
import { createContent } from './content';
import { createPlayback } from './playback';
import { createPractice } from './practice';
import { ONLY } from './storage/database';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let player;
let now;

/** Sends its status as expo-audio's native players do. */
function createNativePlayer() {
  let listener;
  player = {
    isLoaded: true,
    paused: true,
    addListener: (_name, given) => ((listener = given), { remove: () => (listener = undefined) }),
    send: (status) => listener?.({ isLoaded: true, error: null, ...status }),
    play: () => (player.paused = false),
    pause: () => (player.paused = true),
    setActiveForLockScreen: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  return player;
}

/** No JavaScript timer fires meanwhile, as behind Android's lock screen. */
function pass(seconds) {
  player.send();
  for (let beat = 0; beat < seconds * 2; beat++) {
    now += 500;
    jest.setSystemTime(Date.now() + 500);
    if (!player.paused) player.send();
  }
}

const build = (core) => ({ content: createContent(core), practice: createPractice(core) });

async function play(profile) {
  const app = await openTestCore(build, {
    records: { profile: [{ ...sampleProfile(), ...profile }] },
  });
  const playback = createPlayback(app, { id: 'rain', title: 'Rain' }, (listeners) =>
    openSoundLoop('rain.m4a', { ...listeners, lockScreenTitle: 'Rain' }),
  );
  const close = playback.watch();
  playback.play();
  await jest.advanceTimersByTimeAsync(0);
  async function logs() {
    await app.database.settled();
    const restarted = await openTestCore(build, { values: new Map(app.values) });
    await restarted.database.loadHistory();
    return restarted.records.practice.getState().all();
  }
  return { ...app, playback, close, logs };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2025, 5, 15, 23, 0) });
  now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  createAudioPlayer.mockReset().mockImplementation(createNativePlayer);
  setAudioModeAsync.mockResolvedValue();
});

test('behind a locked screen the timer fades the sound, ends on time and logs once', async () => {
  const { playback, leaveApp, close, logs, activity } = await play();
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({ shouldPlayInBackground: true });
  expect(player.setActiveForLockScreen.mock.lastCall[0]).toBe(true);
  await playback.setTimer(5);
  leaveApp();
  pass(270);
  expect(player.volume).toBe(0.9);
  pass(15);
  expect(player.volume).toBeCloseTo(0.225);
  pass(14.5);
  expect(player.paused).toBe(false);
  pass(0.5);
  expect([player.paused, playback.getState().status]).toEqual([true, 'ended']);
  expect(player.release).toHaveBeenCalledTimes(1);
  close();
  expect(await logs()).toMatchObject([{ kind: 'moment', refId: 'rain', seconds: 300 }]);
  expect(activity.entries()).toMatchObject([{ name: 'practice_finished' }]);
});

test.each([
  [59.5, []],
  [60, [{ seconds: 60 }]],
])('closing after %d s logs %j', async (seconds, expected) => {
  const { close, logs } = await play();
  pass(seconds);
  close();
  expect(await logs()).toMatchObject(expected);
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('a call holds both the timer and the time played', async () => {
  const { playback, close, logs } = await play();
  await playback.setTimer(5);
  pass(90);
  player.pause();
  pass(600);
  expect(playback.getState()).toMatchObject({ status: 'paused', minutesLeft: 4 });
  player.play();
  pass(30);
  close();
  expect(await logs()).toMatchObject([{ seconds: 120 }]);
});

test('a stop that is only heard of next morning adds no time, and keeps its day', async () => {
  const { close, logs } = await play();
  pass(100);
  player.pause();
  player.send = () => {};
  pass(8 * 3600);
  close();
  expect(await logs()).toMatchObject([{ seconds: 100, day: '2025-06-15' }]);
});

test('killed during sleep, the app has one log at its next start', async () => {
  const { logs } = await play();
  pass(2 * 3600 + 7);
  expect(await logs()).toMatchObject([{ title: 'Rain', seconds: 7200, day: '2025-06-16' }]);
});

test('a new timer counts from now and undoes the fade, and playing again is a new log', async () => {
  const { playback, close, logs } = await play();
  await playback.setTimer(5);
  pass(290);
  await playback.setTimer(10);
  expect([player.volume, playback.getState().minutesLeft]).toEqual([0.9, 10]);
  pass(700);
  playback.play();
  await jest.advanceTimersByTimeAsync(0);
  pass(61);
  close();
  expect((await logs()).map(({ seconds }) => seconds).sort()).toEqual([61, 890]);
});

test('with sounds off no player is made, and leaving the app pauses the scene', async () => {
  const { playback, leaveApp, logs, records } = await play({ soundsOn: false });
  now += 70_000;
  leaveApp();
  now += 600_000;
  await jest.advanceTimersByTimeAsync(1000);
  expect([playback.getState().status, createAudioPlayer.mock.calls]).toEqual(['paused', []]);
  expect(await logs()).toMatchObject([{ seconds: 70 }]);

  playback.play();
  await records.profile.update(ONLY, { soundsOn: true });
  expect(player.paused).toBe(false);
});

test('a sound that fails stops the clock, and can be tried again', async () => {
  const { playback, close, logs } = await play();
  player.send({ error: 'Source error' });
  pass(120);
  expect(playback.getState().status).toBe('soundFailed');
  playback.play();
  await jest.advanceTimersByTimeAsync(0);
  expect([createAudioPlayer.mock.calls.length, player.paused]).toEqual([2, false]);
  close();
  expect(await logs()).toEqual([]);
});
