import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type PlanParams = {
  NewHabit: undefined;
  Habit: { id: string };
  EditHabit: { id: string };
  NewGoal: undefined;
  PastGoals: undefined;
  Goal: { id: string };
  EditGoal: { id: string };
  NewTask: { goalId: string } | undefined;
  DoneTasks: undefined;
  Task: { id: string };
};

const form = (load: Parameters<typeof lazyScreen>[0]) =>
  ({ screen: lazyScreen(load), enters: 'slide_from_bottom' }) as const;

const habitForm = form(() => import('../../screens/Habits/HabitFormScreen'));
const goalForm = form(() => import('../../screens/Goals/GoalFormScreen'));
const taskForm = form(() => import('../../screens/Goals/TaskFormScreen'));

export const planRoutes: Routes<PlanParams> = {
  NewHabit: { path: 'habits/new', ...habitForm },
  Habit: {
    path: 'habits/:id',
    screen: lazyScreen(() => import('../../screens/Habits/HabitScreen')),
  },
  EditHabit: { path: 'habits/:id/edit', ...habitForm },
  NewGoal: { path: 'goals/new', ...goalForm },
  PastGoals: {
    path: 'goals/past',
    screen: lazyScreen(() => import('../../screens/Goals/PastGoalsScreen')),
  },
  Goal: { path: 'goals/:id', screen: lazyScreen(() => import('../../screens/Goals/GoalScreen')) },
  EditGoal: { path: 'goals/:id/edit', ...goalForm },
  NewTask: { path: 'tasks/new', ...taskForm },
  DoneTasks: {
    path: 'tasks/done',
    screen: lazyScreen(() => import('../../screens/Goals/DoneTasksScreen')),
  },
  Task: { path: 'tasks/:id', ...taskForm },
};
