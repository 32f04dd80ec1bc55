import { z } from 'zod/v3';
import { passageSchema } from '../../../contract/content/quote';
import { daySchema } from '../days';
import { instantSchema } from '../time';
import { idSchema } from './fields';

/** A daily quote that was saved (with `quoteId`), or a highlight from a book. */
export const savedQuoteSchema = z.object({
  id: idSchema,
  quoteId: z.nullable(idSchema),
  text: z.string().min(1),
  author: z.nullable(z.string()),
  source: z.nullable(z.string()),
  passage: z.nullable(passageSchema),
  day: daySchema,
  savedAt: instantSchema,
  updatedAt: instantSchema,
});

export const readingPositionSchema = z.object({
  bookId: idSchema,
  chapterId: idSchema,
  // Characters into the chapter, so that it holds at any font size.
  offset: z.number().int().nonnegative(),
  updatedAt: instantSchema,
});

export type SavedQuote = z.infer<typeof savedQuoteSchema>;
export type ReadingPosition = z.infer<typeof readingPositionSchema>;
