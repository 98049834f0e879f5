import { DatabaseError } from 'pg';
import { getErrorMessage, InputError } from '../inputError';

const UNDEFINED_TABLE_CODE = '42P01';

/** Returns a message for an expected failure, and the error itself, with its stack, for a bug. */
function describeFailure(error: unknown): unknown {
  if (error instanceof DatabaseError) {
    return error.code === UNDEFINED_TABLE_CODE
      ? 'The database has no tables. Run "npm run server:migrate".'
      : `PostgreSQL: ${error.message}`;
  }
  const code = error instanceof Error && 'code' in error ? error.code : null;
  if (code === 'ECONNREFUSED') {
    return `Cannot connect to DATABASE_URL: ${getErrorMessage(error)}`;
  }
  return code || error instanceof InputError ? getErrorMessage(error) : error;
}

/** Runs a command's `main`. A failure is printed and sets the exit code to 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch(error => {
    console.error(describeFailure(error));
    process.exitCode = 1;
  });
}

/** Without a "--" before it, npm consumes `--dry-run` and passes it in the environment. */
export const DRY_RUN_OPTION = {
  type: 'boolean',
  default: process.env.npm_config_dry_run === 'true',
} as const;
