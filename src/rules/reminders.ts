import { addDays, dayOf, type Day } from './days';
import { stateOn, type HabitHistory } from './habitDays';
import { linkTo } from './links';
import { inOrderMade } from './planOrder';
import type { Habit } from './records/habit';

/** iOS keeps this many pending notifications, and drops the rest without a word. */
export const PENDING_LIMIT = 64;

/** How far ahead habits are reminded of while the app stays closed. */
export const REMINDER_DAYS = 60;

export interface ReminderMessage {
  title: string;
  body: string;
  /** What a tap opens. */
  link: string;
  /** What "Done" ticks. Without it there is no such button. */
  check?: { habitId: string; day: Day };
}

export interface Reminder {
  /** Changes whenever the reminder's moment does. */
  id: string;
  time: string;
  days: Day | 'daily';
  message: ReminderMessage;
}

/** A wall-clock time on a day in the device's zone. A time that the clocks skip falls just after. */
export const momentOn = (day: Day, time: string) => new Date(`${day}T${time}:00`);

const dailyReminder = (time: string, now: Date): Reminder => ({
  // Android fixes the next moment when it schedules, so another zone needs another reminder.
  id: `daily/${time}/${now.getTimezoneOffset()}`,
  time,
  days: 'daily',
  message: {
    title: 'Your five minutes',
    body: 'A line to read, a breath, and a moment to think.',
    link: linkTo('today'),
  },
});

const habitReminder = ({ id, name }: Habit, day: Day, time: string): Reminder => ({
  id: `habit/${id}/${day}/${momentOn(day, time).getTime()}`,
  time,
  days: day,
  message: {
    title: name,
    body: 'This is the time you set aside for it.',
    link: linkTo('habits', id),
    check: { habitId: id, day },
  },
});

const invitingBack = (reminder: Reminder): Reminder => ({
  ...reminder,
  message: {
    ...reminder.message,
    body: 'Habit reminders pause after this one. Open Hodie to keep them coming.',
  },
});

interface Wishes {
  dailyTime: string | null;
  habits: readonly Habit[];
  checks: HabitHistory['checks'];
}

export const isAhead = ({ days, time }: Reminder, now: Date) =>
  days === 'daily' || momentOn(days, time) > now;

/**
 * What the phone should hold, nearest first. Today's reminders stay on the list after their time,
 * outside the limit, since Android may still be about to deliver them.
 */
export function wantedReminders({ dailyTime, habits, checks }: Wishes, now: Date): Reminder[] {
  const daily = dailyTime ? [dailyReminder(dailyTime, now)] : [];
  const room = PENDING_LIMIT - daily.length;
  const timed = inOrderMade(habits)
    .flatMap((habit) =>
      habit.reminderTime && !habit.archived ? { habit, time: habit.reminderTime } : [],
    )
    .sort((a, b) => Number(a.time > b.time) - Number(a.time < b.time));

  const due: Reminder[] = [];
  const ahead: Reminder[] = [];
  for (let offset = 0; offset < REMINDER_DAYS && ahead.length < room; offset++) {
    const day = addDays(dayOf(now), offset);
    for (const { habit, time } of timed) {
      if (stateOn({ habit, today: day, checks }, day) !== 'open') continue;
      const reminder = habitReminder(habit, day, time);
      (isAhead(reminder, now) ? ahead : due).push(reminder);
    }
  }
  const dated = ahead.slice(0, room);
  return [...daily, ...due, ...dated.slice(0, -1), ...dated.slice(-1).map(invitingBack)];
}
