export { ExerciseScreen } from './ExerciseScreen';
export { ExercisesScreen } from './ExercisesScreen';
export { RoutineScreen } from './RoutineScreen';
