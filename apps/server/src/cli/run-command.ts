import { UsageError } from '../usage-error';

function isUsageError(error: unknown): error is Error {
  if (error instanceof UsageError) return true;
  return (
    error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS')
  );
}

/** Runs the body of an entry point, and exits with status 1 if it throws. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(isUsageError(error) ? error.message : error);
    process.exit(1);
  });
}
