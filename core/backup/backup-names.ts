import { dateOf, type LocalTime } from '../model/time';
import { DAY_MS } from '../time/durations';

const DAYS_KEPT = 7;
/** Each browser profile is an installation, and so is the same one after its storage is cleared. */
const INSTALLATIONS_KEPT = 10;
const LEFTOVER_AFTER_MS = DAY_MS;

const NAME = /^(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)-(\d{1,7})-notes-([0-9a-z]{8})\.json$/;

/** All that a list needs is in the file's name: `2027-01-06-1000-57-notes-3fa85f64.json`. */
export interface AutomaticBackup {
  readonly name: string;
  readonly madeAt: LocalTime;
  readonly notes: number;
  /** Keeps an app that starts empty from replacing the backups of the one before it. */
  readonly installation: string;
}

export function backupName({ madeAt, notes, installation }: Omit<AutomaticBackup, 'name'>): string {
  const time = madeAt.slice(0, 16).replace('T', '-').replace(':', '');
  return `${time}-${notes}-notes-${installation}.json`;
}

/** The automatic backups among these names, newest first. */
export function backupsAmong(names: readonly string[]): AutomaticBackup[] {
  return [...new Set(names)]
    .sort()
    .reverse()
    .flatMap((name) => {
      const [, day, hour, minute, notes, installation] = NAME.exec(name) ?? [];
      if (!installation) return [];
      return { name, madeAt: `${day}T${hour}:${minute}`, notes: Number(notes), installation };
    });
}

/** What to remove once `latest` is written. Each installation keeps one a day, for seven days. */
export function outdatedBackups(names: readonly string[], latest: string): string[] {
  const others = names.filter((name) => name !== latest);
  const daysKept = new Map<string, Set<string>>();
  const outdated: string[] = [];
  for (const backup of [...backupsAmong([latest]), ...backupsAmong(others)]) {
    const [days, day] = [
      daysKept.get(backup.installation) ?? new Set<string>(),
      dateOf(backup.madeAt),
    ];
    const hasRoom = days.size > 0 ? days.size < DAYS_KEPT : daysKept.size < INSTALLATIONS_KEPT;
    if (hasRoom && !days.has(day)) daysKept.set(backup.installation, days.add(day));
    else outdated.push(backup.name);
  }
  return outdated;
}

/** For the file in which an import waits between its check and its save. */
export function scratchName(now: Date, id: string): string {
  return `import-${now.getTime()}-${id}.tmp`;
}

/** What an interrupted import or backup left, once it is too old to belong to a running one. */
export function leftovers(names: readonly string[], now: Date): string[] {
  return names.filter((name) => {
    const [, started, day] = /^(?:import-(\d+)-|(\d{4}-\d\d-\d\d)-.*\.json\.)/.exec(name) ?? [];
    const since = started ? Number(started) : Date.parse(`${day}T23:59:59Z`);
    return now.getTime() - since > LEFTOVER_AFTER_MS;
  });
}
