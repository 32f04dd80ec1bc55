import { createStore } from 'zustand/vanilla';
import { formatDuration } from '../rules/format';
import {
  afterBeat,
  BEAT_MS,
  fadeLevel,
  minutesLeft,
  secondsPlayed,
  withTimer,
} from '../rules/listening';
import type { LoopListeners, SoundLoop } from '../services/soundLoop';
import type { Stores } from '.';
import { createSceneLog } from './sceneLog';
import { ONLY } from './storage/database';
import { stopAll } from './watching';

export interface PlaybackState {
  status: 'playing' | 'paused' | 'ended' | 'soundFailed';
  /** Infinity without a timer. */
  minutesLeft: number;
  fading: boolean;
  /** What the timer's end put in Mementos. */
  savedSeconds?: number;
}

/** A scene's sound, timer and log. It needs no rendering, so it works behind a locked screen. */
export function createPlayback(
  stores: Stores,
  scene: { id: string; title: string },
  openSound: (listeners: LoopListeners) => SoundLoop,
) {
  const { records, services, notices, activity } = stores;
  const choices = stores.content.sceneChoices;
  let listening = withTimer(choices.getState().timerMinutes);
  let log = createSceneLog(stores, scene);
  let sound: SoundLoop | undefined;
  let silentBeats: ReturnType<typeof setInterval> | undefined;

  const timer = () => ({ minutesLeft: minutesLeft(listening), fading: fadeLevel(listening) < 1 });
  const store = createStore<PlaybackState>(() => ({ status: 'paused', ...timer() }));
  const soundsOn = () => !!records.profile.getState().get(ONLY)?.soundsOn;

  function show(status = store.getState().status) {
    sound?.setVolume(choices.getState().volume * fadeLevel(listening));
    store.setState({ status, ...timer() });
  }

  function count(playing: boolean) {
    listening = afterBeat(listening, playing, performance.now());
    log.reach(secondsPlayed(listening));
    if (!playing) log.saveDraft();
  }

  function catchUp() {
    if (listening.watch.status === 'running') count(sound?.isPlaying() ?? true);
  }

  function pause() {
    catchUp();
    count(false);
    clearInterval(silentBeats);
    sound?.pause();
    show('paused');
  }

  function release() {
    pause();
    sound?.release();
    sound = undefined;
  }

  /** Whatever plays after this is a new sitting, with a log of its own. */
  function finish(onSaved: (seconds: number) => void) {
    release();
    log.finish(onSaved);
    log = createSceneLog(stores, scene);
    listening = withTimer(choices.getState().timerMinutes);
    show('ended');
  }

  function onBeat(playing: boolean) {
    count(playing);
    if (minutesLeft(listening) === 0) finish((savedSeconds) => store.setState({ savedSeconds }));
    else show(playing ? 'playing' : 'paused');
  }

  function onFailure(error: unknown) {
    activity.logCrash(error);
    release();
    show('soundFailed');
  }

  function play() {
    if (store.getState().status === 'playing') return;
    if (soundsOn()) sound ??= openSound({ onBeat, onFailure });
    store.setState({ savedSeconds: undefined });
    show('playing');
    if (sound) return sound.play();
    count(true);
    silentBeats = setInterval(() => onBeat(true), BEAT_MS);
  }

  function followSoundsSetting() {
    if (soundsOn() === !!sound) return;
    const wasPlaying = store.getState().status === 'playing';
    if (wasPlaying || sound) release();
    if (wasPlaying) play();
  }

  function onLeaveApp() {
    // Without its sound, nothing of a scene goes on out of sight.
    if (!sound && store.getState().status === 'playing') pause();
    catchUp();
    log.saveDraft();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    play,
    pause,

    setTimer(timerMinutes: number | null) {
      catchUp();
      listening = withTimer(timerMinutes, listening.watch);
      show();
      return choices.change({ timerMinutes });
    },

    /** Stopping this releases the sound and writes the log. */
    watch: () =>
      stopAll(
        choices.subscribe(() => show()),
        records.profile.subscribe(followSoundsSetting),
        services.lifecycle.onLeave(onLeaveApp),
        () => finish((seconds) => notices.show(savedNote(seconds))),
      ),
  };
}

export const savedNote = (seconds: number) => `${formatDuration(seconds)} saved to Mementos`;

export type Playback = ReturnType<typeof createPlayback>;
