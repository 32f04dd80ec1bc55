import { createAudioPlayer, setAudioModeAsync, type AudioMode } from 'expo-audio';
import { BEAT_MS } from '../rules/listening';

export interface SoundLoop {
  play(): void;
  pause(): void;
  isPlaying(): boolean;
  setVolume(volume: number): void;
  release(): void;
}

export interface LoopListeners {
  /**
   * Comes every beat while the sound plays, and when anything starts or stops it, such as a call.
   * The native player sends it, so it goes on behind a locked screen, where Android stops timers.
   */
  onBeat?(playing: boolean): void;
  onFailure(error: unknown): void;
}

interface Options extends LoopListeners {
  /** Given, the sound goes on in the background, and the lock screen names it. */
  lockScreenTitle?: string;
}

// Android tells only a player that doesn't mix about a call.
const ALONE: Partial<AudioMode> = { interruptionMode: 'doNotMix', shouldPlayInBackground: true };
const AS_THE_TONES: Partial<AudioMode> = { interruptionMode: 'mixWithOthers' };

export function openSoundLoop(source: string | number, options: Options): SoundLoop {
  const { lockScreenTitle: title, onBeat, onFailure } = options;
  const player = createAudioPlayer(source, { updateInterval: BEAT_MS });
  player.loop = true;
  let modeIsSet = false;
  let waitingToPlay = false;
  let released = false;
  let lastVolume: number | undefined;

  // Not before it has loaded: a browser rejects a start that is cut short, where nothing can catch it.
  function playIfReady() {
    if (!waitingToPlay || !modeIsSet || !player.isLoaded) return;
    waitingToPlay = false;
    try {
      player.play();
    } catch (error) {
      onFailure(error);
    }
  }

  function pause() {
    waitingToPlay = false;
    player.pause();
  }

  const updates = player.addListener('playbackStatusUpdate', ({ error, isLoaded }) => {
    if (error) onFailure(new Error(error));
    else if (waitingToPlay) playIfReady();
    // The event's own `playing` may be stale, and a browser's is false at each turn of the loop.
    else if (isLoaded) onBeat?.(!player.paused);
  });

  setAudioModeAsync({ playsInSilentMode: true, ...(title ? ALONE : AS_THE_TONES) })
    .then(() => {
      if (released) return;
      modeIsSet = true;
      // Without this, Android stops the sound after about three minutes in the background.
      if (title)
        player.setActiveForLockScreen(true, { title, artist: 'Hodie' }, { isLiveStream: true });
      playIfReady();
    })
    .catch(onFailure);

  return {
    pause,
    isPlaying: () => !player.paused,

    play() {
      waitingToPlay = true;
      playIfReady();
    },

    setVolume(volume) {
      if (volume !== lastVolume) player.volume = lastVolume = volume;
    },

    release() {
      released = true;
      updates.remove();
      // Pausing hands the audio back to other apps, and `remove` keeps the system from resuming it.
      pause();
      player.remove();
      player.release();
    },
  };
}
