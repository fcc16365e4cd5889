import { parseCouchAddress } from './couchdb/address';
import { createCouchRemote } from './couchdb/couch-remote';
import { interruptible } from './interruptible';
import type { SyncRemote } from './remote';
import type { PasswordStore, SyncLogin, SyncPorts, SyncTarget } from './sync-api';
import { SyncError } from './sync-error';
import type { SyncState } from './sync-state';

export interface Remotes {
  readonly passwords: PasswordStore;
  open(login: SyncLogin, signal: AbortSignal): SyncRemote;
  /** With the password that was kept. */
  reopen(target: SyncTarget, signal: AbortSignal): Promise<SyncRemote>;
}

/** What may be stored of a login. */
export function targetOf(login: SyncLogin): SyncTarget {
  if (login.kind === 'icloud') return { kind: 'icloud' };
  return { kind: 'couchdb', url: parseCouchAddress(login.url), username: login.username };
}

function passwordInMemory(): PasswordStore {
  let kept: string | null = null;
  return {
    read: async () => kept,
    write: async (password) => void (kept = password),
    remove: async () => void (kept = null),
  };
}

export function createRemotes({ icloud, syncPassword, syncFetch }: SyncPorts): Remotes {
  const passwords = syncPassword ?? passwordInMemory();

  function open(login: SyncLogin, signal: AbortSignal): SyncRemote {
    const remote =
      login.kind === 'icloud'
        ? icloud?.(signal)
        : createCouchRemote(login, { fetch: syncFetch, signal });
    if (!remote) throw new SyncError('login-refused', { message: 'This device has no iCloud.' });
    return interruptible(remote, signal);
  }

  return {
    passwords,
    open,
    async reopen(target, signal) {
      if (target.kind === 'icloud') return open(target, signal);
      const password = await passwords.read();
      if (password !== null) return open({ ...target, password }, signal);
      throw new SyncError('login-refused', { message: 'Enter your password to go on syncing.' });
    },
  };
}

export async function checkAccount(remote: SyncRemote, { account }: SyncState): Promise<void> {
  if ((await remote.account()) !== account) throw new SyncError('account-changed');
}
