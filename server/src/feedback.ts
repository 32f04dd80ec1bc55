import type { RequestHandler } from 'express';
import { FEEDBACK_PER_DAY, feedbackBodySchema } from '../../contract/api';
import { requireAccount } from './auth/sessions';
import { ApiError } from './http/apiError';
import { parseInput } from './http/body';
import type { Services } from './services';
import { replaceUnencodable } from './text';

export function saveFeedback({ database }: Services): RequestHandler {
  return async (request, response) => {
    const account = await requireAccount(database, request);
    const { id, text, rating, log } = parseInput(feedbackBodySchema, request.body);

    const { rows } = await database.query<{ wait: number | null }>({
      text: 'select store_feedback($1, $2, $3, $4, $5, $6) as wait',
      values: [
        account.id,
        id,
        replaceUnencodable(text),
        rating,
        JSON.stringify(log),
        FEEDBACK_PER_DAY,
      ],
    });
    const retryAfterSeconds = rows[0]?.wait;
    if (retryAfterSeconds) throw new ApiError('too_much_feedback', { retryAfterSeconds });
    response.status(204).end();
  };
}
