import { z } from 'zod/v3';
import { instantSchema } from '../rules/time';
import type { Core } from './core';
import { ONLY } from './storage/database';

const choicesSchema = z.object({
  volume: z.number().min(0).max(1),
  timerMinutes: z.nullable(z.number().int().positive()),
  /** The scene whose sound plays in a breathing session. */
  behindBreath: z.nullable(z.string()),
});

type Choices = z.infer<typeof choicesSchema>;

// The sounds are mastered quietly.
const AT_FIRST: Choices = { volume: 0.9, timerMinutes: null, behindBreath: null };

/** How scenes were last played on this device. */
export function createSceneChoices({ database, activity }: Core) {
  const stored = database.single(
    'sceneChoices',
    choicesSchema.extend({ updatedAt: instantSchema }),
  );
  const getState = (): Choices => stored.getState().get(ONLY) ?? AT_FIRST;
  return {
    getState,
    subscribe: stored.subscribe,
    change: (changes: Partial<Choices>) =>
      stored.put({ ...getState(), ...changes }).catch(activity.report),
  };
}
