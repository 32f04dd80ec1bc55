import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type PlanParams = {
  Habit: { id: string };
  Goal: { id: string };
};

export const planRoutes: Routes<PlanParams> = {
  Habit: {
    path: 'habits/:id',
    screen: lazyScreen(() => import('../../screens/Habits/HabitScreen')),
  },
  Goal: { path: 'goals/:id', screen: lazyScreen(() => import('../../screens/Goals/GoalScreen')) },
};
