export type { LastExport } from './backup';
export {
  BACKUPS_PATH,
  fileWriteError,
  type BackupCopies,
  type BackupFolder,
  type FileSink,
} from './backup-folder';
export { backupsAmong, outdatedBackups, type AutomaticBackup } from './backup-names';
export type { BackupFormat } from './export-backup';
export type { PickedFile } from './import-source';
export type { ImportSummary, RemarkGroup } from './import/summary';
export { counted, exportInWords, grouped, OUTCOMES, summaryInWords } from './in-words';
export type { Progress, WorkOptions } from './work';
