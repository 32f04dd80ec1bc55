import { paused, running, UNSTARTED, type Stopwatch } from './stopwatch';

export const TIMER_MINUTES = [5, 10, 20, 30];
export const SHORTEST_LOGGED_SECONDS = 60;

/** How often a playing scene looks at its clock. */
export const BEAT_MS = 500;

const MINUTE_MS = 60_000;
const FADE_MS = 30_000;

/** Time with a scene. The timer counts played time, so a pause holds it too. */
export interface Listening {
  watch: Stopwatch;
  /** Infinity without a timer. */
  endsAtMs: number;
}

export const withTimer = (minutes: number | null, watch = UNSTARTED): Listening => ({
  watch,
  endsAtMs: watch.activeMs + (minutes ?? Infinity) * MINUTE_MS,
});

/** News of a stop can come hours late to an app that was suspended, so it earns one beat at most. */
export const afterBeat = ({ watch, endsAtMs }: Listening, playing: boolean, now: number) => ({
  endsAtMs,
  watch: playing ? running(watch, now) : paused(watch, Math.min(now, watch.readAt + BEAT_MS)),
});

const msLeft = ({ watch, endsAtMs }: Listening) => Math.max(0, endsAtMs - watch.activeMs);

export const minutesLeft = (listening: Listening) => Math.ceil(msLeft(listening) / MINUTE_MS);

export const secondsPlayed = ({ watch, endsAtMs }: Listening) =>
  Math.floor(Math.min(watch.activeMs, endsAtMs) / 1000);

/** From 1 to 0 as the timer ends. Squared, since the ear hears a straight fade as a late drop. */
export const fadeLevel = (listening: Listening) => Math.min(1, msLeft(listening) / FADE_MS) ** 2;
