import { z } from 'zod/v3';
import { itemFields, wording } from './item';
import { passageSchema } from './quote';

export const exerciseStepSchema = z.object({
  prompt: wording,
  kind: z.enum(['text', 'list']),
  hint: z.optional(wording),
  // The list is then sorted into what is in the user's control and what is not.
  sorted: z.optional(z.boolean()),
  // The answer before this one stays in view.
  looksBack: z.optional(z.boolean()),
});

export const exerciseSchema = z.object({
  ...itemFields,
  title: wording,
  summary: z.optional(wording),
  why: wording,
  source: z.optional(wording),
  passage: z.nullable(passageSchema),
  steps: z.array(exerciseStepSchema).min(1),
});

export type Exercise = z.infer<typeof exerciseSchema>;
