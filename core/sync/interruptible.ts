import type { SyncRemote } from './remote';

/** Sync was turned off, or the app is closing. */
export class Interrupted extends Error {
  override readonly name = 'Interrupted';
}

/** Once the signal is given, no call is made and none is waited for. */
export function interruptible(remote: SyncRemote, signal: AbortSignal): SyncRemote {
  function call<Result>(request: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const stop = (): void => reject(new Interrupted());
      if (signal.aborted) return stop();
      signal.addEventListener('abort', stop);
      void request()
        .then(resolve, reject)
        .finally(() => signal.removeEventListener('abort', stop));
    });
  }
  return {
    account: () => call(() => remote.account()),
    create: () => call(() => remote.create()),
    pull: (token) => call(() => remote.pull(token)),
    push: (records) => call(() => remote.push(records)),
    uploadPhoto: (name, bytes) => call(() => remote.uploadPhoto(name, bytes)),
    downloadPhoto: (name) => call(() => remote.downloadPhoto(name)),
    removePhoto: (name) => call(() => remote.removePhoto(name)),
    removeAll: () => call(() => remote.removeAll()),
  };
}
