import { z } from 'zod/v3';
import { contentIdSchema, itemFields, wording } from './item';

/** A book as a content pack carries it, with each chapter's Markdown. */
export const bookSchema = z.object({
  ...itemFields,
  title: wording,
  author: wording,
  introduction: wording,
  credit: wording,
  chapters: z
    .array(
      z.object({ id: contentIdSchema, title: wording, treatsSuicide: z.boolean(), body: wording }),
    )
    .min(1),
});

export type PackBook = z.infer<typeof bookSchema>;
