import { screen } from '@testing-library/react-native';
import { sampleRecords } from '../../dev/sample/sampleRecords';
import { routes } from '../../src/navigation/routes';
import { openApp, openLink, press, wait } from './openApp';

const records = sampleRecords({ days: 20, today: '2025-06-16' });
const [entry, habit, goal, task, quote, log] = [
  'entries',
  'habits',
  'goals',
  'tasks',
  'savedQuotes',
  'practice',
].map((kind) => records[kind][0]);

/** Each screen's link, and words that show that it opened. */
const TABS = {
  Journal: ['journal', 'June 2025'],
  Practice: ['practice', 'A few minutes is enough.'],
  Habits: ['habits', /^What you do often/],
  Goals: ['goals', 'Inbox'],
  Mementos: ['mementos', 'What you wrote, kept and did.'],
  Today: ['today', 'Tasks due'],
};

const SCREENS = {
  Clock: ['clock', 'Mortality clock'],
  EditClock: ['clock/edit', 'Edit your clock'],
  LifeYear: ['clock/age/34', 'Revisit a week'],
  Chat: ['chat', 'Agree and sign in'],
  Help: ['help', 'Call 999'],
  SignIn: ['sign-in', 'Send code'],
  Feedback: ['feedback', 'Your feedback'],
  Data: ['settings/data', 'Export CSV'],
  Restore: ['restore', 'Restore or import'],
  NewEntry: ['journal/new', 'Add tags'],
  Prompts: ['journal/prompts', 'For today'],
  RecentlyDeleted: ['journal/deleted', 'Recently deleted'],
  Entry: [`journal/${entry.id}`, /Tuesday.*2025/],
  Library: ['library', 'Start here'],
  LibrarySearch: ['library/search', 'Or try a theme'],
  Book: ['book/handbook', 'Start reading'],
  Reader: ['book/handbook/01', /^Chapter 1 of/],
  Passage: ['passage/handbook/5', /^Chapter 1 of/],
  Insights: ['insights', 'Mood and habits'],
  OnThisDay: ['mementos/on-this-day', 'On this day'],
  WeekMementos: ['mementos/week/2025-06-06', 'June 2025'],
  SavedQuote: [`mementos/quote/${quote.id}`, 'Saved quote'],
  PracticeLog: [`mementos/practice/${log.id}`, log.title],
  Moments: ['moments', 'Shore'],
  Scene: ['moments/rain', 'On a still lake'],
  NewHabit: ['habits/new', 'New habit'],
  Habit: [`habits/${habit.id}`, 'Completion'],
  EditHabit: [`habits/${habit.id}/edit`, 'Edit habit'],
  NewGoal: ['goals/new', 'New goal'],
  PastGoals: ['goals/past', 'Past goals'],
  Goal: [`goals/${goal.id}`, 'This goal'],
  EditGoal: [`goals/${goal.id}/edit`, 'Edit goal'],
  NewTask: ['tasks/new', 'New task'],
  DoneTasks: ['tasks/done', 'Done tasks'],
  Task: [`tasks/${task.id}`, 'Edit task'],
  Breathe: ['breathe', 'Make a pattern'],
  BreathSession: ['breathe/box', 'Settle in'],
  PatternForm: ['pattern', 'New pattern'],
  Exercises: ['exercises', 'When you need one'],
  Exercise: ['exercises/dichotomy-of-control', 'Why it helps'],
  Routine: ['routine/morning', 'Next'],
  Privacy: ['settings/privacy', 'What you write is yours'],
  Activity: ['settings/activity', 'App opened'],
  DeleteAll: ['settings/delete', 'Delete everything'],
  Settings: ['settings', 'Daily reminder'],
  Paywall: ['paywall', 'Every book in the library'],
  Unknown: ['no/such/page', "This page isn't here"],
};

test('no route is left out', () => {
  expect(Object.keys(SCREENS).sort()).toEqual([...Object.keys(routes), 'Unknown'].sort());
});

test('every tab opens', async () => {
  await openApp({ records });
  for (const [path, words] of Object.values(TABS)) {
    await openLink(`hodie://${path}`);
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

test('every route opens from its link, and leads back to Today', async () => {
  await openApp({ records });
  for (const [path, words] of Object.values(SCREENS)) {
    await openLink(`hodie://${path}`);
    expect(screen.getByText(words)).toBeOnTheScreen();
    await press(/^(Back|Close)$/);
    expect(screen.getByText('Tasks due')).toBeOnTheScreen();
  }
}, 180_000);

test('a breathing session runs', async () => {
  await openApp({ records, link: 'hodie://breathe/box' });
  await press('Start');
  expect(screen.getByTestId('breath-phase')).toHaveTextContent('Inhale');
  await wait(6000);
  expect(screen.getByTestId('breath-phase')).toHaveTextContent('Hold');
});
