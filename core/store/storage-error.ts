import { DrizzleQueryError } from 'drizzle-orm';
import { UserError, type UserErrorCode } from '../model/user-error';

const DAMAGED = 'The notes database is damaged. It has been left as it is.';

/**
 * Every driver passes on SQLite's own wording, which is all that they have in common.
 * SQLite is only ever given JSON that was written here, so any that it refuses was garbled.
 */
const KNOWN_FAILURES: readonly (readonly [RegExp, UserErrorCode, string])[] = [
  [
    /disk is full/i,
    'disk-full',
    'Storage is full, so this was not saved. Free some space and try again.',
  ],
  [
    /not a database|disk image is malformed|malformed database schema|unsupported file format|fts5: (?:corrupt|missing row)|invalid fts5 file format|vtable constructor failed|malformed JSON|JSON cannot hold BLOB/i,
    'database-unreadable',
    DAMAGED,
  ],
  [
    /database is locked/i,
    'database-in-use',
    'Another program is using your notes. Close it and try again.',
  ],
  [
    /unable to open database|readonly database/i,
    'storage-failed',
    'The notes database cannot be opened for writing. Check its permissions and the free space.',
  ],
  [
    /disk I\/O error/i,
    'storage-failed',
    'Storage could not be written, and may be full. Free some space and try again.',
  ],
];

export const damageError = (): UserError => new UserError('database-unreadable', DAMAGED);

export function isDamage(failure: unknown): failure is UserError {
  return failure instanceof UserError && failure.code === 'database-unreadable';
}

/** Turns a driver's failure into one that can be shown. Anything else passes through. */
export function explainStorageError(error: unknown): unknown {
  // Drizzle's wrapper quotes the parameters, which would put note text into logs.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof UserError) return cause;
  const known = KNOWN_FAILURES.find(([wording]) => wording.test(String(cause)));
  return known ? new UserError(known[1], known[2], { cause }) : cause;
}
