import { z } from 'zod/v3';
import { lifeClock } from './clock';
import { addDays, daySchema, type Day } from './days';
import { stateOn, type HabitHistory } from './habitDays';
import { inOrderMade } from './planOrder';
import type { Habit } from './records/habit';
import { WIDGET_MODES, type Profile } from './records/profile';

/** How long a widget goes on without the app. iOS draws every day in advance, in little memory. */
export const WIDGET_DAYS = 14;

const widgetDaySchema = z.object({
  day: daySchema,
  clock: z.object({
    endsOn: daySchema,
    yearsLived: z.number(),
    weeksLived: z.number(),
    daysLived: z.number(),
    daysLeft: z.number(),
    bonusDays: z.number(),
    percent: z.number(),
    lifespanYears: z.number(),
  }),
  quote: z.optional(z.object({ text: z.string(), author: z.string() })),
  habits: z.array(z.object({ name: z.string(), done: z.boolean() })),
});

export const widgetSnapshotSchema = z.object({
  mode: z.enum(WIDGET_MODES),
  days: z.array(widgetDaySchema),
});

export type WidgetDay = z.infer<typeof widgetDaySchema>;
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

interface Sources {
  profile: Profile;
  habits: readonly Habit[];
  checks: HabitHistory['checks'];
  quoteFor(day: Day): WidgetDay['quote'];
}

function widgetDay({ profile, habits, checks, quoteFor }: Sources, day: Day): WidgetDay {
  const quote = quoteFor(day);
  return {
    day,
    clock: { ...lifeClock(profile, day), lifespanYears: profile.lifespanYears },
    quote: quote && { text: quote.text, author: quote.author },
    habits: habits.flatMap((habit) => {
      const state = stateOn({ habit, today: day, checks }, day);
      return state === 'open' || state === 'done'
        ? { name: habit.name, done: state === 'done' }
        : [];
    }),
  };
}

/** What a widget shows today and on the coming days, so that the day turns with the app closed. */
export function widgetSnapshot(sources: Sources, today: Day, length = WIDGET_DAYS): WidgetSnapshot {
  const habits = inOrderMade(sources.habits).filter((habit) => !habit.archived);
  return {
    mode: sources.profile.widgetMode,
    days: Array.from({ length }, (_, at) => widgetDay({ ...sources, habits }, addDays(today, at))),
  };
}
