import { lazyScreens } from '../lazyScreen';
import type { Routes } from './route';

export type PracticeParams = {
  Breathe: undefined;
  BreathSession: { id: string };
  /** Without an id, a new pattern. */
  PatternForm: { id?: string } | undefined;
  Exercises: undefined;
  Exercise: { id: string };
  /** `morning` or `evening`. */
  Routine: { id: string };
};

const breatheScreen = lazyScreens(() => import('../../screens/Breathe'));
const exercisesScreen = lazyScreens(() => import('../../screens/Exercises'));

export const practiceRoutes: Routes<PracticeParams> = {
  Breathe: { path: 'breathe', screen: breatheScreen('BreatheScreen') },
  BreathSession: { path: 'breathe/:id', screen: breatheScreen('SessionScreen'), enters: 'fade' },
  PatternForm: {
    path: 'pattern/:id?',
    screen: breatheScreen('PatternFormScreen'),
    enters: 'slide_from_bottom',
  },
  Exercises: { path: 'exercises', screen: exercisesScreen('ExercisesScreen') },
  Exercise: {
    path: 'exercises/:id',
    screen: exercisesScreen('ExerciseScreen'),
    enters: 'slide_from_bottom',
  },
  Routine: {
    path: 'routine/:id',
    screen: exercisesScreen('RoutineScreen'),
    enters: 'slide_from_bottom',
  },
};
