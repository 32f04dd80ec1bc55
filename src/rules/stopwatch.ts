/** Active time, measured against a clock rather than counted in ticks, so late timers cost nothing. */
export interface Stopwatch {
  status: 'ready' | 'running' | 'paused';
  activeMs: number;
  /** The clock's time when `activeMs` was last brought up to date. */
  readAt: number;
}

export const UNSTARTED: Stopwatch = { status: 'ready', activeMs: 0, readAt: 0 };

export const read = (watch: Stopwatch, now: number): Stopwatch => ({
  status: watch.status,
  activeMs: watch.activeMs + (watch.status === 'running' ? now - watch.readAt : 0),
  readAt: now,
});

export const running = (watch: Stopwatch, now: number): Stopwatch => ({
  ...read(watch, now),
  status: 'running',
});

export const paused = (watch: Stopwatch, now: number): Stopwatch =>
  watch.status === 'running' ? { ...read(watch, now), status: 'paused' } : watch;
