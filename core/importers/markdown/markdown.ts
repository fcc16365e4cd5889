import type { ForeignItem } from '../../backup/foreign-note';
import type { Importer, ImportMoment, ImportSource, SourceFile } from '../../backup/import-source';
import { notABackup } from '../../backup/not-a-backup';
import { readHead } from '../../backup/read-file';
import { isBlank } from '../../model/note-text';
import { oneLine, paragraphs, withLineFeeds } from '../reading/compose-text';
import { MARKDOWN_NAME, stemOf } from '../reading/file-importer';
import { isPlainText } from '../reading/plain-text';
import { REASONS, remarks, skipped } from '../reading/remarks';
import { readWholeText } from '../reading/whole-text';
import { takeImages } from './embedded-images';
import { readFields } from './fields';
import { hasFrontMatter, splitFrontMatter } from './front-matter';

const TEXT_NAME = /\.(?:txt|text)$/i;

const isNoteName = ({ path }: SourceFile): boolean =>
  MARKDOWN_NAME.test(path) || TEXT_NAME.test(path);

/** Notion ends every name with the page's id. */
const withoutId = (name: string): string => name.replace(/ [0-9a-f]{32}$/, '');

const foldersOf = ({ path }: SourceFile): string[] => path.split('/').slice(0, -1).map(withoutId);

/** In Obsidian and its like, a file's name is the note's title. */
function titleFor(written: string, body: string, file: SourceFile): string {
  const firstLine = body.trimStart().split('\n', 1).join('');
  const isHeading = firstLine.startsWith('# ');
  if (!written && isHeading) return '';
  const title = written || withoutId(stemOf(file.path));
  const isRepeated = oneLine(isHeading ? firstLine.slice(2) : firstLine) === title;
  return isRepeated || (!written && /^Untitled(?: \d+)?$/.test(title)) ? '' : title;
}

interface Place {
  readonly folders: readonly string[];
  find(reference: string): SourceFile | undefined;
}

async function readNote(
  file: SourceFile,
  place: Place,
  moment: ImportMoment,
): Promise<ForeignItem> {
  const content = withLineFeeds(await readWholeText(file));
  if (content.includes('\0')) throw notABackup(`${file.path} is not text`);
  if (isBlank(content)) return skipped(REASONS.empty, file.path);

  const { fields, body, problem } = splitFrontMatter(content);
  const { title, source, others, problems, note } = readFields(fields, moment);
  const { text, images, lost } = takeImages(body, place.find);
  return {
    ...note,
    kind: 'note',
    key: content.trim(),
    text: paragraphs([titleFor(title, text, file), source, text, others.join('\n')]),
    createdAt: note.createdAt ?? note.updatedAt ?? file.modifiedAt,
    tags: [...(note.tags ?? []), ...place.folders],
    images,
    notKept: [...lost, ...remarks(file.path, [problem, ...problems])],
  };
}

export const markdown: Importer = {
  name: 'Markdown',

  async recognises({ isZip, files }) {
    const [file] = files;
    if (!file) return false;
    if (isZip) {
      // Many a zip has a text file or two, so those count only where there is little else.
      const texts = files.filter(({ path }) => TEXT_NAME.test(path));
      return files.some(({ path }) => MARKDOWN_NAME.test(path)) || texts.length > files.length / 2;
    }
    const head = await readHead(file);
    return isPlainText(head) && (isNoteName(file) || hasFrontMatter(head));
  },

  async *read(source: ImportSource, moment) {
    const notes = source.files.filter((file) => !source.isZip || isNoteName(file));
    // A folder that holds everything is the vault, and no tag.
    const vaultDepth = new Set(notes.map((file) => foldersOf(file)[0])).size === 1 ? 1 : 0;
    const used = new Set(notes);
    for (const file of notes) {
      const find = (reference: string): SourceFile | undefined => {
        const found = source.find(reference, file);
        if (found) used.add(found);
        return found;
      };
      const folders = source.isZip ? foldersOf(file).slice(vaultDepth) : [];
      yield await readNote(file, { folders, find }, moment);
    }
    for (const file of source.files)
      if (!used.has(file)) yield skipped(REASONS.otherFile, file.path);
  },
};
