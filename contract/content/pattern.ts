import * as z from 'zod/mini';
import { itemFields, wording } from './item';

const seconds = z.int().check(z.gte(0), z.lte(12));

export const patternSchema = z.object({
  ...itemFields,
  name: wording,
  goal: z.enum(['stress', 'focus', 'sleep']),
  inhale: seconds.check(z.gte(1, 'A pattern needs an inhale of at least 1 second.')),
  hold1: seconds,
  exhale: seconds.check(z.gte(1, 'A pattern needs an exhale of at least 1 second.')),
  hold2: seconds,
  cycles: z.int().check(z.gte(1), z.lte(99)),
});

export type BreathPattern = z.infer<typeof patternSchema>;
