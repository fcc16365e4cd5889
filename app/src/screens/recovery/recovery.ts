import { createRecovery, dateOf, localNow, type LocalDate } from '@notesort/core';

import { files } from '../../adapters/backup/files';
import { storagePorts } from '../../adapters/storage-ports';

export const recovery = createRecovery(storagePorts);

export const today = (): LocalDate => dateOf(localNow(storagePorts.clock));

/** Gives the user a zip of damaged databases with their logs. */
export async function saveDamagedFiles(which: 'kept' | 'all'): Promise<void> {
  const { sink, deliver } = await files.begin(`notesort-damaged-${today()}.zip`, 'zip');
  await recovery.saveFiles(which, sink);
  await deliver();
}
