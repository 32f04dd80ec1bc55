import { z } from 'zod/v3';
import { itemFields, wording } from './item';
import { passageSchema } from './quote';

export const exerciseSchema = z.object({
  ...itemFields,
  title: wording,
  why: wording,
  passage: z.nullable(passageSchema),
  steps: z.array(z.object({ prompt: wording, kind: z.enum(['text', 'list']) })).min(1),
});

export type Exercise = z.infer<typeof exerciseSchema>;
