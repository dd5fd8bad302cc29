import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

// These failures occur before routing, so `ErrorFilter` never sees them.

/** Answers a path that Fastify's router cannot decode, or whose parameter is too long. */
export function handleRouterError(
  _error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const error = new ApiError('invalid_input', 'path: not a valid URL path');
  void reply.status(error.status).send(error.toBody());
}

/** Answers a request that Node's HTTP parser rejects. Other socket errors get no response. */
export function handleClientError({ code = '' }: Partial<ConnectionError>, socket: Socket): void {
  if (socket.writable && code.startsWith('HPE_')) {
    const error = new ApiError(code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'invalid_input');
    const body = JSON.stringify(error.toBody());
    const headerLines = [
      `HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}`,
      'Connection: close',
      'Content-Type: application/json',
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write([...headerLines, '', body].join('\r\n'));
  }
  socket.destroy();
}
