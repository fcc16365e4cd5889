import { downloadPhotos, removePhotos, uploadPhotos } from './move-photos';
import { pullChanges } from './receive';
import { pushChanges } from './send';
import { QUIET, type Session } from './session';
import { SyncError } from './sync-error';
import { forgetCloud } from './sync-state';

async function exchangeOnce(session: Session): Promise<void> {
  await session.checkAccount();
  await pullChanges(session);
  // Before the push, so that a full cloud still gives what it has.
  await downloadPhotos(session);
  await pushChanges(session);
  await uploadPhotos(session);
  await removePhotos(session);
}

/** One whole sync. It can stop at any point, and the next one carries on. */
export async function exchange(session: Session): Promise<void> {
  try {
    await exchangeOnce(session);
  } catch (failure) {
    const code = failure instanceof SyncError && failure.code;
    if (code !== 'token-expired' && code !== 'zone-missing') throw failure;
    await session.store.write(forgetCloud, QUIET);
    if (code === 'zone-missing') await session.remote.create();
    await exchangeOnce(session);
  }
}

/** What to tell the user of whatever a sync passed over. */
export function leftOutProblem({ leftOut }: Session): SyncError | null {
  const saying = (message: string): SyncError => new SyncError('left-out', { message });
  if (leftOut.has('unreadable')) return new SyncError('left-out');
  if (leftOut.has('refused')) return saying('The server refused some notes. They are safe here.');
  return leftOut.has('photo') ? saying('Some photos have not synced yet.') : null;
}
