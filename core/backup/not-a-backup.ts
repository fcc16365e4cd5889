import { UserError } from '../model/user-error';

/** Refuses a file. The reason continues the sentence: "line 3 has no closing quote". */
export function notABackup(reason: string, cause?: unknown): UserError {
  return new UserError('bad-input', `Not a valid backup: ${reason}.`, { cause });
}
