const ERROR_CLASS_NAME = /^[A-Za-z]*Error$/;
const STACK_FRAME = /^\s+at .+(:\d+:\d+\)?|\(native\))$/;

/**
 * Returns an error with only the class name and stack frames of `thrownValue`. Messages, causes
 * and other properties are dropped, because any of them can quote what a user typed or scanned.
 */
export function redactError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error))
    return new Error(`Thrown value of type ${typeof thrownValue}`);

  const name = ERROR_CLASS_NAME.test(thrownValue.name) ? thrownValue.name : 'Error';
  // The stack starts with the message, whose own lines may look like frames.
  const messageLineCount = String(thrownValue.message).split('\n').length;
  const frames = (thrownValue.stack ?? '')
    .split('\n')
    .slice(messageLineCount)
    .filter((line) => STACK_FRAME.test(line));

  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
