import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type PlanParams = {
  NewHabit: undefined;
  Habit: { id: string };
  EditHabit: { id: string };
  Goal: { id: string };
};

const form = (load: Parameters<typeof lazyScreen>[0]) =>
  ({ screen: lazyScreen(load), enters: 'slide_from_bottom' }) as const;

const habitForm = form(() => import('../../screens/Habits/HabitFormScreen'));

export const planRoutes: Routes<PlanParams> = {
  NewHabit: { path: 'habits/new', ...habitForm },
  Habit: {
    path: 'habits/:id',
    screen: lazyScreen(() => import('../../screens/Habits/HabitScreen')),
  },
  EditHabit: { path: 'habits/:id/edit', ...habitForm },
  Goal: { path: 'goals/:id', screen: lazyScreen(() => import('../../screens/Goals/GoalScreen')) },
};
