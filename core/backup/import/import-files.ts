import type { MediaPort } from '../../media';
import type { Context } from '../../store/context';
import type { BackupFolder } from '../backup-folder';
import { scratchName } from '../backup-names';
import type { PickedFile } from '../import-source';
import type { Work } from '../work';
import { checkFiles, type CheckPorts } from './check-files';
import { saveStaged } from './save-staged';
import { createStage } from './stage';
import { createStagedPhotos } from './staged-photos';
import type { ImportSummary } from './summary';

export interface ImportPorts extends CheckPorts, MediaPort {
  readonly backupFolder: BackupFolder;
}

/**
 * Checks and stages every file while the app stays usable, then saves them all in one transaction.
 * A failure, a cancellation or a crash at any point leaves the notes as they were.
 */
export async function importFiles(
  context: Context,
  ports: ImportPorts,
  files: readonly PickedFile[],
  work: Work,
): Promise<ImportSummary> {
  const { backupFolder, media } = ports;
  const scratch = scratchName(context.clock.now(), context.newId());
  const sink = await backupFolder.create(scratch, { scratch: true });
  const stage = createStage(sink, createStagedPhotos(context, media));
  let kept: ReadonlySet<string> = new Set();
  try {
    const formats = await checkFiles(files, stage, ports, work).catch(async (failure: unknown) => {
      await sink.abort();
      throw failure;
    });
    await sink.close();
    const file = await backupFolder.open(scratch);
    work.begin('saving', stage.count());
    const { counts, usedFiles } = await context.store.write((tx) =>
      saveStaged(tx, context, { stage, file }, work),
    );
    kept = usedFiles;
    const whySkipped = stage.skipped.groups();
    const skipped = whySkipped.reduce((sum, { count }) => sum + count, 0);
    return { formats, ...counts, skipped, whySkipped, notKept: stage.notKept.groups() };
  } finally {
    // Tidying up must not hide the result. What it misses goes with the next automatic backup.
    await Promise.allSettled([stage.photos.discardAllBut(kept), backupFolder.remove(scratch)]);
  }
}
