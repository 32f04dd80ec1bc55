import { createStore } from 'zustand/vanilla';
import { dayOf } from '../rules/days';
import type { Lifecycle } from '../services/lifecycle';

const MINUTE_MS = 60_000;

function readClock() {
  const now = new Date();
  return { today: dayOf(now), hour: now.getHours(), zoneOffset: now.getTimezoneOffset() };
}

/** The local day and hour, which turn while the app is open and on return to it. */
export function createCalendar(lifecycle: Lifecycle) {
  const store = createStore(readClock);

  function watch() {
    let timer: ReturnType<typeof setTimeout>;
    // Each minute rather than once at midnight, since the clock or the zone can be changed.
    function tick() {
      const [was, now] = [store.getState(), readClock()];
      if (now.today !== was.today || now.hour !== was.hour || now.zoneOffset !== was.zoneOffset)
        store.setState(now);
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    tick();
    const unsubscribe = lifecycle.onReturn(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return { ...store, watch };
}
