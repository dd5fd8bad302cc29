import { z } from 'zod';
import { toApiResult } from './apiResult';

const schema = z.object({ name: z.string() });

describe('toApiResult', () => {
  it.each([
    ['a valid 2xx body', 201, { name: 'Acetone' }, 'success'],
    ['a 2xx body of another shape', 200, '<html>', 'invalid_response'],
    ['an API error', 409, { code: 'email_in_use', message: 'In use' }, 'rejected'],
    ['a failed source', 503, { code: 'source_unreachable', message: 'Failed' }, 'rejected'],
    ['an unavailable database', 503, { code: 'unavailable', message: 'Failed' }, 'offline'],
    ["a proxy's gateway error", 502, '<html>', 'offline'],
    ["a proxy's other error", 401, '<html>', 'invalid_response'],
  ])('classifies %s', (_description, status, body, expectedKind) => {
    expect(toApiResult({ kind: 'response', status, body }, schema).kind).toBe(expectedKind);
  });

  it('classifies no response as offline', () => {
    expect(toApiResult({ kind: 'unreachable' }, schema)).toEqual({ kind: 'offline' });
  });
});
