import { UsageError } from '../usage-error';

/** Runs the body of an entry point, and exits with status 1 if it throws. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof UsageError ? error.message : error);
    process.exit(1);
  });
}
