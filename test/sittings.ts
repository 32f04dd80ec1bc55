import { randomUUID } from 'node:crypto';
import { EXERCISES } from '../src/data/exercises';
import { guideFor, newSitting, withAnswer } from '../src/rules/sitting';
import { createExercises } from '../src/stores/exercises';
import { createPractice } from '../src/stores/practice';
import { createSubscription } from '../src/stores/subscription';

export const CONTROL = guideFor(EXERCISES[0]);

export const exercisesOn = (core) =>
  createExercises(core, createPractice(core, createSubscription(core)));

/** A sitting with its first text step answered. */
export function answered(guide, text = 'Be patient.', now = new Date()) {
  const sitting = newSitting(guide, randomUUID, now);
  const at = sitting.steps.findIndex(({ kind }) => kind === 'text');
  return { ...sitting, ...withAnswer(sitting, at, { text }) };
}
