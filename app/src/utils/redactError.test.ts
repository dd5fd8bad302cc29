import { redactError } from './redactError';

const HERMES_FRAME = '    at saveProduct (address at index.android.bundle:1:48213)';

function createError(message: string, ErrorClass: ErrorConstructor = Error) {
  const error = new ErrorClass(message);
  error.stack = `${error.name}: ${message}\n${HERMES_FRAME}`;
  return error;
}

function serializeError(error: Error) {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

describe('redactError', () => {
  it('keeps the error class and the stack frames', () => {
    const redacted = redactError(createError('Cannot save Picric acid', TypeError));

    expect(redacted.stack).toBe(`TypeError\n${HERMES_FRAME}`);
  });

  it.each([
    ['the message', createError('Cannot save Picric acid')],
    ['a message line shaped like a frame', createError('Invalid\n    at Picric acid:1:2')],
    ['the cause', new Error('Failed', { cause: new Error('Picric acid') })],
    ['a custom name', Object.assign(new Error('Failed'), { name: 'Picric acid' })],
    ['a custom property', Object.assign(new Error('Failed'), { body: 'Picric acid' })],
    ['a thrown string', 'Picric acid'],
    ['a thrown object', { message: 'Picric acid' }],
  ])('drops user content in %s', (_source, thrownValue) => {
    expect(serializeError(redactError(thrownValue))).not.toContain('Picric');
  });
});
