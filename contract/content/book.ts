import { z } from 'zod/v3';
import { contentIdSchema, itemFields, wording } from './item';

const chapterSchema = z.object({
  id: contentIdSchema,
  title: wording,
  treatsSuicide: z.boolean(),
  body: wording,
});

/** A book as a content pack carries it, with each chapter's Markdown. */
export const bookSchema = z.object({
  ...itemFields,
  title: wording,
  author: wording,
  introduction: wording,
  credit: wording,
  chapters: z
    .array(chapterSchema)
    .min(1)
    .refine(
      (chapters) => new Set(chapters.map(({ id }) => id)).size === chapters.length,
      'Each chapter of a book needs an id of its own.',
    ),
});

export type PackBook = z.infer<typeof bookSchema>;
