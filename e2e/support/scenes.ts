import { BEAT_MS } from '../../src/rules/listening';
import { expect } from './app';

/** Call before opening the app. expo-audio keeps its elements out of the document. */
export const followSounds = (page) =>
  page.addInitScript(() => {
    const made = [];
    globalThis.Audio = class extends Audio {
      constructor(source) {
        super(source);
        made.push(this);
      }
    };
    globalThis.sceneMedia = (kind) =>
      kind === 'video'
        ? document.querySelector('video')
        : made.find((sound) => sound.loop && sound.src);
  });

/** The scene's `video` or `audio`, or null once it is released. */
export const mediaState = (page, kind) =>
  page.evaluate((kind) => {
    const media = globalThis.sceneMedia(kind);
    if (!media) return null;
    const { src, paused, volume, currentTime } = media;
    return { src, paused, volume, currentTime };
  }, kind);

export const expectMedia = (page, kind) => expect.poll(() => mediaState(page, kind));

export const untilPlaying = (page, kind = 'audio') =>
  expect.poll(async () => (await mediaState(page, kind))?.currentTime ?? 0).toBeGreaterThan(0);

/** A scene counts time from its sound's first beat, so wait for this before moving the clock. */
export async function untilCounting(page) {
  await expectMedia(page, 'audio').toMatchObject({ paused: false });
  await page.evaluate(async (beatSeconds) => {
    const audio = globalThis.sceneMedia('audio');
    const from = audio.currentTime;
    while (Math.abs(audio.currentTime - from) < beatSeconds)
      await new Promise((resolve) => audio.addEventListener('timeupdate', resolve, { once: true }));
  }, BEAT_MS / 1000);
}

export async function openScene(page, title = 'Rain') {
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).press('Enter');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** Frames are drawn, the sound is not silence, and both go on past their ends. */
export async function expectPlayingAndLooping(page) {
  for (const kind of ['video', 'audio']) await untilPlaying(page, kind);
  await page.evaluate(async () => {
    const [video, audio] = ['video', 'audio'].map(globalThis.sceneMedia);
    const next = (media, event) =>
      new Promise((resolve) => media.addEventListener(event, resolve, { once: true }));

    const ear = new AnalyserNode(new AudioContext());
    ear.context.createMediaStreamSource(audio.captureStream()).connect(ear);
    const samples = new Float32Array(ear.fftSize);
    while (Math.max(...samples) < 0.001) {
      await next(audio, 'timeupdate');
      ear.getFloatTimeDomainData(samples);
    }

    for (const media of [video, audio]) {
      media.currentTime = media.duration - 0.3;
      while (media.currentTime > media.duration / 2 || media.currentTime < 0.2)
        await next(media, 'timeupdate');
    }
    await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  });
  for (const kind of ['video', 'audio'])
    await expectMedia(page, kind).toMatchObject({ paused: false });
}
