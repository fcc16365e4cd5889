import { SyncError, type SyncFailure } from '../sync-error';
import type { ErrorCode, Failure } from './bridge';

const BUSY = ['retry-after', 'iCloud is busy. Sync will try again shortly.'] as const;

const MEANINGS: Partial<Record<ErrorCode, readonly [code: SyncFailure, message?: string]>> = {
  networkUnavailable: ['offline'],
  networkFailure: ['offline'],
  serverResponseLost: ['offline'],
  requestRateLimited: BUSY,
  serviceUnavailable: BUSY,
  zoneBusy: BUSY,
  accountTemporarilyUnavailable: [
    'retry-after',
    'iCloud is not ready. Check your Apple Account in the Settings app.',
  ],
  notAuthenticated: [
    'login-refused',
    'Sign in to iCloud in the Settings app, and allow Notesort to use it.',
  ],
  managedAccountRestricted: ['login-refused', 'This Apple Account may not use iCloud for apps.'],
  quotaExceeded: ['quota'],
  changeTokenExpired: ['token-expired'],
  userDeletedZone: ['purged'],
  // Another device's "Remove from cloud" looks like this, so it must not be undone unasked.
  zoneNotFound: ['purged'],
};

function explain({ error, keysReset, retryAfterSeconds }: Failure): SyncError {
  if (keysReset) return new SyncError('zone-missing');
  const [code, message] = MEANINGS[error as ErrorCode] ?? [
    'failed',
    `iCloud could not sync (error ${error}). Your notes are safe on this device.`,
  ];
  const retryAfterMs = retryAfterSeconds && Math.ceil(retryAfterSeconds * 1000);
  return new SyncError(code, { retryAfterMs, ...(message && { message }) });
}

/** A reply that succeeded. Any other is thrown as what it means to the sync client. */
export function succeeded<Reply extends object>(reply: Reply | Failure): Reply {
  if ('error' in reply) throw explain(reply);
  return reply;
}
