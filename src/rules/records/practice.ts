import { z } from 'zod/v3';
import { patternSchema } from '../../../contract/content/pattern';
import { daySchema } from '../days';
import { instantSchema } from '../time';
import { idSchema } from './fields';

export const practiceLogSchema = z.object({
  id: idSchema,
  kind: z.enum(['breath', 'exercise', 'moment']),
  refId: idSchema,
  // The name at the time, since a pattern can be renamed or deleted.
  title: z.string(),
  // The entry that holds an exercise's or a routine's answers.
  entryId: z.nullable(idSchema),
  seconds: z.number().int().nonnegative(),
  day: daySchema,
  completedAt: instantSchema,
  updatedAt: instantSchema,
});

export const ownPatternSchema = z.object({ ...patternSchema.shape, updatedAt: instantSchema });

export type PracticeLog = z.infer<typeof practiceLogSchema>;
export type OwnPattern = z.infer<typeof ownPatternSchema>;
