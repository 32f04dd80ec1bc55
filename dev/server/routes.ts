import { Router } from 'express';
import { z } from 'zod/v3';
import { requestCodeBodySchema } from '../../contract/api';
import { requireAccount } from '../../server/src/auth/sessions';
import type { Database } from '../../server/src/database/database';
import { ApiError } from '../../server/src/http/apiError';
import { parseInput } from '../../server/src/http/body';
import type { SmtpSink } from './smtpSink';

const planBodySchema = z.object({ paidUntil: z.string().datetime({ offset: true }).nullable() });

export function devRoutes(database: Database, sink: SmtpSink): Router {
  return Router()
    .post('/dev/plan', async (request, response) => {
      const account = await requireAccount(database, request);
      const { paidUntil } = parseInput(planBodySchema, request.body);
      await database.query({
        text: 'update accounts set paid_until = $2 where id = $1',
        values: [account.id, paidUntil && new Date(paidUntil)],
      });
      response.status(204).end();
    })
    .get('/dev/code', (request, response) => {
      const code = sink.lastCode(parseInput(requestCodeBodySchema, request.query).email);
      if (!code) throw new ApiError('not_found', { message: 'No code was sent to this address.' });
      response.set('Cache-Control', 'no-store').json({ code });
    });
}
