import { SyncError, UserError } from '@notesort/core';

/** What to tell the user about a failure. */
export function problemMessage(error: unknown): string {
  if (error instanceof UserError || error instanceof SyncError) return error.message;
  return `Something went wrong: ${error instanceof Error ? error.message : String(error)}`;
}
