import { createStore } from 'zustand/vanilla';
import type { Reminder } from '../../src/rules/reminders';
import { createErasable } from '../../src/services/erasable';
import type {
  ReminderPermission,
  ReminderResponse,
  Reminders,
} from '../../src/services/reminders/types';
import type { DevSetup } from '../setup';

const momentOf = ({ days, time }: Reminder) => `${days} ${time}`;

export function createFakeReminders({ permission = 'undetermined' }: DevSetup = {}) {
  const state = createStore(() => ({
    permission,
    /** What the user says when asked. */
    answer: 'granted' as ReminderPermission,
    /** Nearest first, and the daily one last. */
    pending: [] as Reminder[],
  }));
  const responses = createStore<ReminderResponse>(() => ({}));
  const calls: [name: keyof Reminders, ...args: unknown[]][] = [];
  const { erase, onErase } = createErasable(async () => state.setState({ pending: [] }));
  const allBut = (id: string) => state.getState().pending.filter((held) => held.id !== id);

  const reminders: Reminders = {
    permission: async () => state.getState().permission,
    async requestPermission() {
      calls.push(['requestPermission']);
      if (state.getState().permission === 'undetermined')
        state.setState(({ answer }) => ({ permission: answer }));
      return state.getState().permission;
    },
    openSettings: async () => void calls.push(['openSettings']),
    scheduled: async () => state.getState().pending.map(({ id }) => id),
    async schedule(id, time, days, message) {
      calls.push(['schedule', id, time, days]);
      const pending = [...allBut(id), { id, time, days, message }];
      state.setState({ pending: pending.sort((a, b) => (momentOf(a) < momentOf(b) ? -1 : 1)) });
    },
    async cancel(id) {
      calls.push(['cancel', id]);
      state.setState({ pending: allBut(id) });
    },
    cancelAll() {
      calls.push(['cancelAll']);
      return erase();
    },
    onErase,
    onResponse: responses.subscribe,
  };

  return {
    ...reminders,
    state,
    calls,
    tap: ({ message: { link } }: Reminder) => responses.setState({ link }, true),
    pressDone: ({ message: { check } }: Reminder) => responses.setState({ check }, true),
  };
}
