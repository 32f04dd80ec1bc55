import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Phase } from '../../../rules/breathing';

export type Cue = Phase | 'end';

const { Light, Medium, Heavy, Rigid, Soft } = ImpactFeedbackStyle;
const TAP_GAP_MS = 140;

// They differ in number as well as strength, since many phones can't vary the strength.
const TAPS: Record<Cue, ImpactFeedbackStyle[]> = {
  inhale: [Light, Medium, Heavy],
  hold1: [Rigid],
  exhale: [Heavy, Light],
  hold2: [Soft],
  end: [Medium, Medium, Medium, Medium, Heavy],
};

export async function tapOut(cue: Cue) {
  for (const strength of TAPS[cue]) {
    await impactAsync(strength);
    await new Promise((resolve) => setTimeout(resolve, TAP_GAP_MS));
  }
}

// Kept for the life of the app, so that the closing tone rings on after its screen has gone.
let players: Record<Cue, AudioPlayer> | undefined;

const tonePlayers = () =>
  (players ??= {
    inhale: createAudioPlayer(require('../../../../assets/tones/inhale.m4a')),
    hold1: createAudioPlayer(require('../../../../assets/tones/hold1.m4a')),
    exhale: createAudioPlayer(require('../../../../assets/tones/exhale.m4a')),
    hold2: createAudioPlayer(require('../../../../assets/tones/hold2.m4a')),
    end: createAudioPlayer(require('../../../../assets/tones/end.m4a')),
  });

/** Loads the tones, and lets them sound over the user's music and past the silent switch. */
export async function prepareTones() {
  tonePlayers();
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

export async function playTone(cue: Cue) {
  const player = tonePlayers()[cue];
  await player.seekTo(0);
  player.play();
}
