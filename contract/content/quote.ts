import { z } from 'zod/v3';
import { contentIdSchema, itemFields, wording } from './item';

/** A place in a book, by the reference in its heading, such as `4.3`. */
export const passageSchema = z.object({ bookId: contentIdSchema, reference: wording });

export const quoteSchema = z.object({
  ...itemFields,
  text: wording,
  author: wording,
  source: z.nullable(wording),
  dayIndex: z.nullable(z.number().int()),
  passage: z.nullable(passageSchema),
});

export type Quote = z.infer<typeof quoteSchema>;
