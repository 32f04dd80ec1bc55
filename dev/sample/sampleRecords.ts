import quotes from '../../src/data/quotes.json';
import { addDays, dayOf, type Day } from '../../src/rules/days';
import { newEntry } from '../../src/rules/records/entry';
import { newGoal, newTask } from '../../src/rules/records/goal';
import { newHabit } from '../../src/rules/records/habit';
import { PROFILE_DEFAULTS, type Profile } from '../../src/rules/records/profile';
import { isScheduled } from '../../src/rules/schedule';
import type { RecordLists } from '../../src/stores/records';
import { GOALS, HABITS, SENTENCES, TAGS, TASKS, TITLES } from './phrases';

export const TEN_YEARS = 3650;

const ENTRY_LENGTH = 800;
const LONG_AGO = '2020-01-01T00:00:00.000Z';

export const sampleProfile = (fields: Partial<Profile> = {}): Profile => ({
  ...PROFILE_DEFAULTS,
  id: 'sample-profile',
  birthDate: '1990-06-15' as Day,
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
  ...fields,
});

function createDice(seed: number) {
  let state = seed;
  let ids = 0;
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  return {
    chance: (share: number) => next() < share,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(next() * items.length)] as Item,
    id: () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`,
  };
}

const at = (day: Day, time: string) => new Date(`${day}T${time}:00`);

/** A steady user's last `days` days, up to yesterday: an entry of 800 characters a day, and the rest. */
export function sampleRecords({
  days,
  today = dayOf(new Date()),
  seed = 1,
}: {
  days: number;
  today?: Day;
  seed?: number;
}) {
  const { chance, pick, id } = createDice(seed);
  const start = addDays(today, -days);
  const past = Array.from({ length: days }, (_, offset) => addDays(start, offset));
  const every = (step: number) => past.filter((_, offset) => offset % step === 2);

  function writing() {
    let text = pick(SENTENCES);
    while (text.length < ENTRY_LENGTH) text += (chance(0.25) ? '\n\n' : ' ') + pick(SENTENCES);
    return text;
  }

  const habits = HABITS.slice(0, days < 365 ? 4 : undefined).map((habit, order) =>
    newHabit({ id: id(), ...habit }, at(start, `07:0${order}`)),
  );
  const ongoing = GOALS.slice(0, 2).map((goal, order) =>
    newGoal(
      { id: id(), ...goal, targetDate: addDays(today, 60 * (order + 1)) },
      at(start, `08:0${order}`),
    ),
  );

  return {
    profile: [sampleProfile()],
    habits,
    entries: past.map((day) =>
      newEntry(
        {
          id: id(),
          title: chance(0.4) ? pick(TITLES) : null,
          body: writing(),
          mood: pick([1, 2, 2, 3, 3, 3, 4, 4, 4, 4, 5, 5] as const),
          tags: chance(0.6) ? [pick(TAGS)] : [],
        },
        at(day, '21:10'),
      ),
    ),
    checks: past.flatMap((date) => {
      const updatedAt = at(date, '19:00').toISOString();
      return habits
        .filter((habit) => isScheduled(habit, date) && chance(0.85))
        .map((habit) => ({ habitId: habit.id, date, done: true, rest: false, updatedAt }));
    }),
    goals: [
      ...ongoing,
      ...every(180).map((day) =>
        newGoal(
          {
            id: id(),
            ...pick(GOALS.slice(2)),
            status: 'achieved',
            achievedAt: at(day, '18:00').toISOString(),
            achievedDay: day,
          },
          at(day, '08:00'),
        ),
      ),
    ],
    tasks: [
      ...every(3).map((day) =>
        newTask(
          { id: id(), title: pick(TASKS), done: true, doneAt: at(day, '17:00').toISOString() },
          at(day, '09:00'),
        ),
      ),
      ...TASKS.map((title, order) => {
        const done = order === 4;
        return newTask(
          {
            id: id(),
            title,
            goalId: ongoing[order % 3]?.id ?? null,
            dueDate: addDays(today, order - 1),
            done,
            doneAt: done ? at(start, '17:00').toISOString() : null,
          },
          at(start, `09:0${order}`),
        );
      }),
    ],
    practice: past
      .filter(() => chance(0.7))
      .map((day) => {
        const completedAt = at(day, '07:30').toISOString();
        const what = chance(0.8)
          ? ({ kind: 'breath', refId: 'box', title: 'Box breathing', seconds: 64 } as const)
          : ({ kind: 'moment', refId: 'rain', title: 'Rain', seconds: 600 } as const);
        return { id: id(), ...what, entryId: null, day, completedAt, updatedAt: completedAt };
      }),
    chat: every(10).flatMap((day) =>
      (['user', 'assistant'] as const).map((role, turn) => {
        const createdAt = at(day, `20:0${turn}`).toISOString();
        const text =
          role === 'user'
            ? pick(SENTENCES)
            : 'This is a sample reply. What part of that was yours to decide?';
        return { id: id(), role, text, status: 'sent' as const, createdAt, updatedAt: createdAt };
      }),
    ),
    savedQuotes: every(14).map((day) => {
      const { id: quoteId, text, author, source, passage } = pick(quotes);
      const savedAt = at(day, '07:20').toISOString();
      return { id: id(), quoteId, text, author, source, passage, day, savedAt, updatedAt: savedAt };
    }),
  } satisfies Partial<RecordLists>;
}
