// SLOT
import type { Core } from './core';
import type { Practice } from './practice';

export const createExercises = (_core: Core, _practice: Practice) => ({});

export type Exercises = ReturnType<typeof createExercises>;
