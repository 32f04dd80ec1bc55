import type { ErrorRequestHandler, RequestHandler } from 'express';
import * as z from 'zod';
import type { ErrorAnswer } from '../../../contract/api';
import { ApiError } from './apiError';

/** How Express and its body parser describe a request that they refuse. */
const refusalSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  type: z.string().optional(),
});

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const refusal = refusalSchema.safeParse(error);
  if (!refusal.success) return new ApiError('internal', { cause: error });

  const { status, message, type } = refusal.data;
  if (status === 413) return new ApiError('too_large');
  return new ApiError('invalid_request', {
    status,
    message: type === 'entity.parse.failed' ? 'The body is not a JSON object.' : message,
  });
}

export const answerNotFound: RequestHandler = () => {
  throw new ApiError('not_found');
};

export const answerError: ErrorRequestHandler = (thrown, _request, response, _next) => {
  const error = toApiError(thrown);
  // `logRequests` logs this with the request.
  if (error.status >= 500) response.locals.failure = error;
  if (response.headersSent) {
    // Express's own handler would do this too, but also print the error's message.
    response.destroy();
    return;
  }

  if (error.retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(Math.max(1, error.retryAfterSeconds)));
  }
  const answer: ErrorAnswer = { error: { code: error.code, message: error.message } };
  response.status(error.status).type('json').json(answer);
};
