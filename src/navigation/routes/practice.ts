import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type PracticeParams = {
  Breathe: undefined;
  Exercises: undefined;
};

export const practiceRoutes: Routes<PracticeParams> = {
  Breathe: {
    path: 'breathe',
    screen: lazyScreen(() => import('../../screens/Breathe/BreatheScreen')),
  },
  Exercises: {
    path: 'exercises',
    screen: lazyScreen(() => import('../../screens/Exercises/ExercisesScreen')),
  },
};
