import type { RequestHandler } from 'express';
import { ApiError } from './http/apiError';
import type { Services } from './services';

export function checkHealth({ database }: Services): RequestHandler {
  return async (_request, response) => {
    await database.query({ text: 'select 1' }).catch((cause: unknown) => {
      throw cause instanceof ApiError ? cause : new ApiError('unavailable', { cause });
    });
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  };
}
