import { newEntry } from '../src/rules/records/entry';
import { newGoal } from '../src/rules/records/goal';

const at = (day, time) => `${day}T${time}:00.000Z`;

// Within a day they come in this order: quote, practice, goal, entry.

export const quoteOn = (day, fields = {}) => ({
  id: `quote-${day}`,
  quoteId: null,
  text: 'Some things are in our control.',
  author: 'Epictetus',
  source: 'Handbook 1',
  passage: { bookId: 'handbook', reference: '1' },
  day,
  savedAt: at(day, '06:00'),
  updatedAt: at(day, '06:00'),
  ...fields,
});

export const practiceOn = (day, fields = {}) => ({
  id: `practice-${day}`,
  kind: 'breath',
  refId: 'box',
  title: 'Box breathing',
  entryId: null,
  seconds: 64,
  day,
  completedAt: at(day, '07:00'),
  updatedAt: at(day, '07:00'),
  ...fields,
});

export const goalAchievedOn = (day, fields = {}) =>
  newGoal(
    {
      id: `goal-${day}`,
      title: 'Run ten kilometres',
      status: 'achieved',
      achievedDay: day,
      achievedAt: at(day, '07:30'),
      ...fields,
    },
    new Date(at(day, '07:30')),
  );

export const entryOn = (day, fields = {}) =>
  newEntry(
    { id: `entry-${day}`, body: `Written on ${day}`, ...fields },
    new Date(at(day, '08:00')),
  );

export const DELETED = { deletedAt: '2025-06-14T12:00:00.000Z' };
