import { Logger } from '@nestjs/common';
import type { FastifyInstance } from 'fastify';

/** Keeps only stacks: an error's other properties can hold query parameters or headers. */
export function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const stack = error.stack ?? error.message;
  return error.cause === undefined ? stack : `${stack}\nCaused by: ${formatError(error.cause)}`;
}

/** Logs one line per request. It has the route pattern, since a URL can hold a token. */
export function registerRequestLogging(fastify: FastifyInstance): void {
  const logger = new Logger('Request');
  fastify.addHook('onResponse', (request, reply, done) => {
    logger.log({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      userId: request.actor?.userId,
    });
    done();
  });
}
