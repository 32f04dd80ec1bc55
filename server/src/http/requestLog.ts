import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Names the route that matched, never the URL, headers or peer, which may identify a person. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('close', () => {
      const route = request.route as { path: string } | undefined;
      const err: unknown = response.locals.failure;
      const summary = {
        method: request.method,
        route: request.baseUrl || route?.path,
        status: response.headersSent ? response.statusCode : undefined,
        responseTime: Math.round(performance.now() - startedAt),
        err,
      };
      if (err) logger.error(summary, 'request errored');
      else logger.info(summary, response.writableEnded ? 'request completed' : 'request aborted');
    });
    next();
  };
}
