import { UserError } from '../model/user-error';

/** A reason may quote a name from the file, which can be of any length. Its end says the cause. */
const MAX_REASON_LENGTH = 300;

function shortened(reason: string): string {
  if (reason.length <= MAX_REASON_LENGTH) return reason;
  return `${reason.slice(0, MAX_REASON_LENGTH / 2)}…${reason.slice(-MAX_REASON_LENGTH / 2)}`;
}

/** Refuses a file. The reason continues the sentence: "line 3 has no closing quote". */
export function notABackup(reason: string, cause?: unknown): UserError {
  return new UserError('bad-input', `Not a valid backup: ${shortened(reason)}.`, { cause });
}
