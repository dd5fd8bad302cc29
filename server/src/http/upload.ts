import { unescape } from 'node:querystring';
import type { FastifyError, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

export interface Upload {
  filename: string;
  content: Buffer;
  /** The form's text fields. */
  fields: Record<string, unknown>;
}

/** Reads the one file of a multipart request, refusing it if it exceeds `maxBytes`. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  try {
    let upload: Omit<Upload, 'fields'> | undefined;
    const fields: Upload['fields'] = {};
    const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 4096 };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') fields[part.fieldname] = part.value;
      else upload = { filename: decodeFilename(part.filename), content: await part.toBuffer() };
    }
    if (upload) return { ...upload, fields };
  } catch (error) {
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new ApiError('too_large', `The file is larger than ${maxBytes / 1024 / 1024} MB.`);
    }
  }
  throw new ApiError('invalid_input', 'file: expected a multipart/form-data body with one file');
}

/**
 * React Native percent-encodes the filename and other clients do not, so it is decoded only if it
 * is exactly what `encodeURIComponent` produces.
 */
function decodeFilename(filename = ''): string {
  const decoded = unescape(filename);
  return encodeURIComponent(decoded) === filename ? decoded : filename;
}
