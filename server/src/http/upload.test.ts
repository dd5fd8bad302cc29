import multipart from '@fastify/multipart';
import { buildUploadForm } from '@reagentry/dev/testing/api-caller';
import Fastify from 'fastify';
import { expect, it } from 'vitest';
import { readUpload } from './upload';

const MAX_BYTES = 1024;

async function postFile(filename, content = 'content') {
  const fastify = Fastify().register(multipart);
  fastify.post('/', (request) => readUpload(request, MAX_BYTES));
  const payload = buildUploadForm(filename, content);
  return (await fastify.inject({ method: 'POST', url: '/', payload })).json();
}

it('decodes a filename that React Native percent-encoded', async () => {
  expect((await postFile('Ac%C3%A9tone%2070%25.pdf')).filename).toBe('Acétone 70%.pdf');
});

it.each(['Acétone.pdf', 'Ethanol 70%AB.pdf', 'Ethanol70%.pdf'])('keeps %s', async (filename) => {
  expect((await postFile(filename)).filename).toBe(filename);
});

it('accepts a file of exactly maxBytes', async () => {
  expect((await postFile('sheet.pdf', 'x'.repeat(MAX_BYTES))).content.data).toHaveLength(MAX_BYTES);
});

it('refuses a file larger than maxBytes', async () => {
  expect((await postFile('sheet.pdf', 'x'.repeat(MAX_BYTES + 1))).code).toBe('too_large');
});
