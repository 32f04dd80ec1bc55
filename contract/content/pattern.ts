import { z } from 'zod/v3';
import { itemFields, wording } from './item';

const seconds = z.number().int().min(0).max(12, 'Use 12 seconds or fewer.');

export const patternSchema = z.object({
  ...itemFields,
  name: wording,
  goal: z.enum(['stress', 'focus', 'sleep']),
  inhale: seconds.min(1, 'A pattern needs an inhale of at least 1 second.'),
  hold1: seconds,
  exhale: seconds.min(1, 'A pattern needs an exhale of at least 1 second.'),
  hold2: seconds,
  cycles: z.number().int().min(1, 'Use at least 1 cycle.').max(99, 'Use 99 cycles or fewer.'),
});

export type BreathPattern = z.infer<typeof patternSchema>;
