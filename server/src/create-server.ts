import multipart from '@fastify/multipart';
import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import helmet from 'helmet';
import type { ServerOptions } from './config/server-options';
import { Database } from './database/database';
import { handleClientError, handleRouterError } from './http/transport-errors';
import { registerRequestLogging } from './logging';
import { ServerModule } from './server.module';

// Fits a full sync call in which every scan describes a new product.
const JSON_BODY_LIMIT_BYTES = 8 * 1024 * 1024;
// Fits a lookup URL whose code has the maximum length in percent-encoded three-byte characters.
const HTTP_OPTIONS = { maxHeaderSize: 32 * 1024 };
const REQUEST_TIMEOUT_MS = 10 * 60 * 1000;

/** Migrates the database and builds the server. The caller starts it with `listen`. */
export async function createServer(options: ServerOptions): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    ...(options.tls ? { https: { ...HTTP_OPTIONS, ...options.tls } } : { http: HTTP_OPTIONS }),
    trustProxy: toFastifyTrustProxy(options.trustProxy),
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleRouterError,
    clientErrorHandler: handleClientError,
  });
  const database = await Database.open(options.databaseUrl);
  const server = await NestFactory.create<NestFastifyApplication>(
    ServerModule.register(options, database),
    adapter,
    {
      logger: new ConsoleLogger({ json: true, logLevels: [options.logLevel] }),
      abortOnError: false,
    },
  );
  await server.register(multipart);

  const fastify = server.getHttpAdapter().getInstance();
  registerRequestLogging(fastify);
  // The set-password page, our only HTML, sets its own content security policy.
  const setSecurityHeaders = helmet({ contentSecurityPolicy: false });
  fastify.addHook('onRequest', (request, reply, done) => {
    // Fastify refuses an empty JSON body, but a call that takes nothing needs none.
    if (!hasBody(request)) delete request.raw.headers['content-type'];
    void reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  return server;
}

function hasBody({ headers }: FastifyRequest): boolean {
  return Number(headers['content-length']) > 0 || headers['transfer-encoding'] !== undefined;
}

/** Fastify trusts no proxy when given a number, so a hop count becomes a predicate. */
function toFastifyTrustProxy(
  setting: ServerOptions['trustProxy'],
): FastifyServerOptions['trustProxy'] {
  return typeof setting === 'number' ? (_address, hop) => hop < setting : setting;
}
