import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { FastifyError, FastifyReply } from 'fastify';
import { ZodValidationException } from 'nestjs-zod';
import type { ZodError } from 'zod';
import { formatError } from '../logging';
import { ApiError } from './api-error';
import { translateDatabaseError } from './database-errors';

const MAX_REPORTED_ISSUES = 3;

/** Answers every failure as `{code, message}`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(thrown: unknown, host: ArgumentsHost): void {
    const error = toApiError(thrown);
    if (error !== thrown && error.status >= 500) this.logger.error(formatError(thrown));
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    void reply.status(error.status).type('application/json').send(error.toBody());
  }
}

function toApiError(thrown: unknown): ApiError {
  if (thrown instanceof ApiError) return thrown;
  if (thrown instanceof ZodValidationException) {
    return new ApiError('invalid_input', formatValidationError(thrown.getZodError() as ZodError));
  }
  return translateDatabaseError(thrown) ?? translateFrameworkError(thrown);
}

export function formatValidationError(error: ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Covers what Nest and Fastify refuse before a handler runs, such as malformed JSON. */
function translateFrameworkError(thrown: unknown): ApiError {
  if (!(thrown instanceof Error)) return new ApiError('internal');
  const status =
    thrown instanceof HttpException ? thrown.getStatus() : (thrown as FastifyError).statusCode;
  if (status === undefined || status >= 500) return new ApiError('internal');
  if (status === 404) return new ApiError('not_found');
  if (status === 413) return new ApiError('too_large');
  return new ApiError('invalid_input', thrown.message);
}
