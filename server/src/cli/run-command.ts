import { SetupError } from '../config/settings';
import { translateDatabaseError } from '../http/database-errors';
import { formatError } from '../logging';

/** Runs an entry point. A failure is printed, and ends the process with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}

function describeFailure(error: unknown): string {
  if (error instanceof SetupError) return error.message;
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  const isOperatorFault = syscall !== undefined || code?.startsWith('ERR_PARSE_ARGS');
  if (isOperatorFault) return message;
  return translateDatabaseError(error)?.message ?? formatError(error);
}
