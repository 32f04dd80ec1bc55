import type { RequestHandler } from 'express';

import { feedbackBodySchema } from '../../contract/api';
import { requireAccount } from './auth/sessions';
import { parseInput } from './http/body';
import type { Services } from './services';
import { replaceUnencodable } from './text';

export function saveFeedback({ database }: Services): RequestHandler {
  return async (request, response) => {
    const account = await requireAccount(database, request);
    const { id, text, rating, log } = parseInput(feedbackBodySchema, request.body);

    // The lock makes feedback that races the account's deletion go with the account.
    await database.query({
      text: `insert into feedback (id, account_id, text, rating, log)
             select $1, id, $3, $4, $5 from accounts where id = $2 for key share
             on conflict (id) do nothing`,
      values: [id, account.id, replaceUnencodable(text), rating, log ? JSON.stringify(log) : null],
    });
    response.status(204).end();
  };
}
