import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { outlineError } from '../logger';

interface Timing {
  responseTime: number;
}

/** Names the route that matched, never the URL, headers or peer, which may identify a person. */
function summarise(request: Request, response: Response, { responseTime }: Timing) {
  const route = request.route as { path: string } | undefined;
  return {
    method: request.method,
    route: request.baseUrl || route?.path,
    status: response.headersSent ? response.statusCode : undefined,
    responseTime,
  };
}

export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: { req: () => undefined, err: outlineError },
    customLogLevel: (_request, response, error) => (error || response.err ? 'error' : 'info'),
    customSuccessObject: summarise,
    customErrorObject: (request, response, err, timing: Timing) => ({
      ...summarise(request, response, timing),
      err,
    }),
  });
}
