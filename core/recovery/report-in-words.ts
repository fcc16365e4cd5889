import { counted } from '../backup/in-words';
import type { LocalTime } from '../model/time';
import { LOOSE_PHOTOS_TEXT } from './loose-photos';
import type { RecoveryReport } from './rebuild';

export interface Finding {
  readonly about: 'notes' | 'photos' | 'sync' | 'settings';
  readonly title: string;
  readonly detail: string;
}

function aboutNotes(report: RecoveryReport, when: (time: LocalTime) => string): Finding {
  const { notes, complete, backup, fromBackup } = report;
  const title = `${counted(notes, 'note')} recovered`;
  if (complete) return { about: 'notes', title, detail: 'Every note could still be read.' };
  const detail = backup
    ? `${counted(fromBackup, 'note')} came from the backup (${when(backup.madeAt)}). ` +
      'What you wrote, changed or deleted after that may be missing or as it was before.'
    : 'Some or all could not be read, and there was no backup to fill in from. ' +
      'If you have an export, import it.';
  return { about: 'notes', title, detail };
}

/** What the user should know after a recovery. */
export function findingsOf(report: RecoveryReport, when: (time: LocalTime) => string): Finding[] {
  const { loosePhotos, syncWasOn, settingsKept } = report;
  const others: (Finding | false)[] = [
    loosePhotos > 0 && {
      about: 'photos',
      title: `${counted(loosePhotos, 'photo')} without a note`,
      detail: `Search for “${LOOSE_PHOTOS_TEXT}”.`,
    },
    syncWasOn !== false && {
      about: 'sync',
      title: 'Sync is off',
      detail: `${syncWasOn ? 'Turn' : 'If you used it, turn'} it on again to get what your other devices have.`,
    },
    !settingsKept && {
      about: 'settings',
      title: 'Settings were reset',
      detail: 'They could not be read, and neither could a subscription.',
    },
  ];
  return [aboutNotes(report, when), ...others.filter((finding) => finding !== false)];
}
