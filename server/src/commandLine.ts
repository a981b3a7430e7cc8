import type { Command } from 'commander';
import {
  isDatabaseUnavailable,
  UNDEFINED_DATABASE_CODE,
  UNDEFINED_TABLE_CODE,
  unwrapQueryError,
} from './database/databaseErrors';
import { getErrorCode, getErrorMessage } from './errorDetails';

/** Runs the command named in `process.argv`. A failure prints one message and sets exit code 1. */
export async function runProgram(program: Command): Promise<void> {
  try {
    await program.parseAsync();
  } catch (error) {
    console.error(describeFailure(unwrapQueryError(error)));
    process.exitCode = 1;
  }
}

function describeFailure(error: unknown): string {
  const code = getErrorCode(error);
  const message = getErrorMessage(error) || String(code);
  if (code === UNDEFINED_DATABASE_CODE) return `The ${message}. Check DATABASE_URL, or run the db:create script.`;
  if (code === UNDEFINED_TABLE_CODE) return `The database is not migrated (${message}). Run the db:migrate script.`;
  if (isDatabaseUnavailable(error)) {
    return `Cannot connect to PostgreSQL (${message}). Check that it is running and that DATABASE_URL is correct.`;
  }
  return message;
}
