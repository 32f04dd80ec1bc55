import { z } from 'zod/v3';
import { FEEDBACK_TEXT_LIMIT, feedbackBodySchema } from '../../contract/api';
import { requiredText } from './records/fields';
import { preview } from './text';

/** Leaves half of the text for the user to say what was wrong. */
const EXCERPT_LIMIT = FEEDBACK_TEXT_LIMIT / 2;

export const feedbackFormSchema = z.object({
  text: requiredText('a few words', FEEDBACK_TEXT_LIMIT),
  rating: feedbackBodySchema.shape.rating,
  attachLog: z.boolean(),
});

export const reportOf = (reply: string) =>
  `I am reporting this reply:\n"${preview(reply, EXCERPT_LIMIT)}"\n\n`;
