import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  Param,
  SetMetadata,
} from '@nestjs/common';
import {
  ApiExtension,
  ApiOperation,
  ApiResponse,
  type ApiResponseSchemaHost,
} from '@nestjs/swagger';
import { idSchema } from '@reagentry/domain';
import type { FastifyRequest } from 'fastify';
import { ZodValidationPipe } from 'nestjs-zod';
import { z } from 'zod';
import type { Actor } from '../database/scope';

declare module 'fastify' {
  interface FastifyRequest {
    actor?: Actor;
  }
}

/** A route with no access level needs a signed-in user of any role. */
export type AccessLevel = 'public' | 'admin';
export const ACCESS_LEVEL_KEY = 'x-access';

function setAccessLevel(level: AccessLevel): MethodDecorator & ClassDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_LEVEL_KEY, level),
    ApiExtension(ACCESS_LEVEL_KEY, level),
  );
}

export function Public(): MethodDecorator & ClassDecorator {
  return setAccessLevel('public');
}

export function AdminOnly(): MethodDecorator & ClassDecorator {
  return setAccessLevel('admin');
}

/** Documents a route in the generated API reference. */
export function Documented(summary: string, responseSchema?: z.ZodType): MethodDecorator {
  const schema = responseSchema && z.toJSONSchema(responseSchema, { target: 'openapi-3.0' });
  return applyDecorators(
    ApiOperation({ summary }),
    ApiResponse({ status: '2XX', description: 'Success', schema } as ApiResponseSchemaHost),
  );
}

export const CurrentActor = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<FastifyRequest>().actor,
);

/** A path parameter that must be a UUID. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, new ZodValidationPipe(idSchema));
}
