import { createStore } from 'zustand/vanilla';
import { addDays, dayOf, yearOf } from '../rules/days';
import { formatDay } from '../rules/format';
import { isAhead, REMINDER_DAYS, wantedReminders } from '../rules/reminders';
import type { ReminderPermission, ReminderResponse } from '../services/reminders/types';
import type { Core } from './core';
import type { Habits } from './habits';
import { watchMirror } from './mirror';
import { ONLY } from './storage/database';
import { stopAll } from './watching';

// iOS refuses a moment that has passed by the time that it is handed over.
const HANDOVER_MS = 2000;

export function createReminderSync(core: Core, habits: Habits) {
  const { services, records, notices, activity } = core;
  const { reminders } = services;
  const access = createStore(() => ({ permission: null as ReminderPermission | null }));
  const tapped = createStore(() => ({ link: null as string | null }));
  // The messages that the phone holds, by id. An earlier run's are unknown and so are set again,
  // which also brings back the alarms that Android drops when the app is force-stopped.
  let held: Map<string, string | null> | undefined;

  async function readPermission() {
    const permission = await reminders.permission();
    access.setState({ permission });
    return permission;
  }

  async function readWanted() {
    if ((access.getState().permission ?? (await readPermission())) !== 'granted') return [];
    const today = dayOf(new Date());
    await records.checks.load(yearOf(today), yearOf(addDays(today, REMINDER_DAYS)));
    const profile = records.profile.getState().get(ONLY);
    if (!profile) return [];
    const wishes = {
      dailyTime: profile.reminderTime,
      habits: records.habits.getState().all(),
      checks: records.checks.getState(),
    };
    return wantedReminders(wishes, new Date());
  }

  async function reconcile(isWanted: () => boolean) {
    held ??= new Map((await reminders.scheduled()).map((id) => [id, null]));
    const wanted = await readWanted();
    // Cancelling comes first, to stay within iOS's limit throughout.
    for (const id of held.keys()) {
      if (!isWanted() || wanted.some((reminder) => reminder.id === id)) continue;
      await reminders.cancel(id);
      held.delete(id);
    }
    for (const reminder of wanted) {
      const { id, time, days, message } = reminder;
      const text = JSON.stringify(message);
      if (!isWanted() || held.get(id) === text) continue;
      if (!isAhead(reminder, new Date(Date.now() + HANDOVER_MS))) continue;
      await reminders.schedule(id, time, days, message);
      held.set(id, text);
    }
  }

  async function respond({ link, check }: ReminderResponse) {
    if (!records.profile.getState().get(ONLY)) return;
    if (link) tapped.setState({ link });
    if (!check) return;
    await habits.mark(check.habitId, check.day, 'done');
    // Without the habit's name, since a notice also shows over the app lock.
    notices.show(`Ticked for ${formatDay(check.day, 'weekdayAndDate')}`);
  }

  const refreshPermission = () => void readPermission().catch(activity.report);

  return {
    getState: access.getState,
    subscribe: access.subscribe,

    /** Asks only someone who has never answered. */
    async requestPermission() {
      if ((await readPermission()) === 'undetermined')
        access.setState({ permission: await reminders.requestPermission() });
    },

    onTap: (listener: () => void) => tapped.subscribe(({ link }) => link && listener()),

    /** The link of the reminder that was tapped, once. */
    takeLink() {
      const { link } = tapped.getState();
      tapped.setState({ link: null });
      return link;
    },

    watch() {
      refreshPermission();
      return stopAll(
        services.lifecycle.onReturn(refreshPermission),
        reminders.onResponse((response) => void respond(response).catch(activity.report)),
        watchMirror(core, {
          target: reminders,
          alsoFollows: [access],
          update: reconcile,
          failure: "Your reminders couldn't be set. Hodie will try again.",
        }),
      );
    },
  };
}
