import type { ForeignItem } from '../../backup/foreign-note';
import type { Importer, ImportMoment, ImportSource, SourceFile } from '../../backup/import-source';
import { notABackup } from '../../backup/not-a-backup';
import { readHead } from '../../backup/read-file';
import { REASONS, skipped } from './remarks';

export const MARKDOWN_NAME = /\.(?:md|markdown|mdown|mkd)$/i;

/** A format in which each file stands alone. */
interface FileFormat {
  readonly name: string;
  /** Which entries of a zip to look at. A file picked by itself may have any name. */
  readonly inZip: RegExp;
  /** Whether only this format has such names, so that an entry that begins otherwise is damaged. */
  readonly ownsName?: boolean;
  /** Other entries that the app writes, which are not worth reporting. */
  readonly companions?: RegExp;
  begins(head: string, file: SourceFile): boolean;
  read(file: SourceFile, moment: ImportMoment, source: ImportSource): AsyncIterable<ForeignItem>;
}

/** Reads one file of the format, or a zip of them. */
export function fileImporter(format: FileFormat): Importer {
  const isCandidate = (file: SourceFile, source: ImportSource): boolean =>
    !source.isZip || format.inZip.test(file.path);

  return {
    name: format.name,

    async recognises(source) {
      const candidates = source.files.filter((file) => isCandidate(file, source));
      // A vault of Markdown notes may well have a calendar or a spreadsheet attached.
      const notes = source.files.filter(({ path }) => MARKDOWN_NAME.test(path));
      if (source.isZip && notes.length > candidates.length) return false;
      for (const file of candidates) if (format.begins(await readHead(file), file)) return true;
      return false;
    },

    async *read(source, moment) {
      for (const file of source.files) {
        if (isCandidate(file, source) && format.begins(await readHead(file), file)) {
          yield* format.read(file, moment, source);
        } else if (format.ownsName && isCandidate(file, source)) {
          throw notABackup(`${file.path} does not begin as ${format.name} files do`);
        } else if (!format.companions?.test(file.path)) {
          yield skipped(REASONS.otherFile, file.path);
        }
      }
    },
  };
}

/** The last name of a path, without its extension. */
export function stemOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1).replace(/\.[^.]*$/, '');
}
