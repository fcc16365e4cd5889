import Papa from 'papaparse';
import type { SourceFile } from '../../backup/import-source';
import { notABackup } from '../../backup/not-a-backup';
import { withLineFeeds } from './compose-text';
import { MARKDOWN_NAME } from './file-importer';
import { readWholeText } from './whole-text';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far into a file its header may begin, below a title or blank rows. */
const HEADER_WITHIN = 8192;

/** A row's trimmed cell under a column, named in lower case with `_` for spaces. */
export type CsvRow = (column: string) => string;

interface Header {
  readonly columns: readonly string[];
  readonly delimiter: string;
  /** How many lines are above it. */
  readonly line: number;
  readonly offset: number;
}

function findHeader(text: string, required: readonly string[]): Header | undefined {
  let offset = 0;
  for (const [line, written] of text.slice(0, HEADER_WITHIN).split('\n').entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = written.split(delimiter).map((cell) =>
        cell
          .replaceAll('"', '')
          .trim()
          .toLowerCase()
          .replace(/[\s-]+/g, '_'),
      );
      if (required.every((name) => columns.includes(name))) {
        return { columns, delimiter, line, offset };
      }
    }
    offset += written.length + 1;
  }
  return undefined;
}

export function hasColumns(head: string, file: SourceFile, required: readonly string[]): boolean {
  return !MARKDOWN_NAME.test(file.path) && !!findHeader(withLineFeeds(head), required);
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

/** The rows below the header that are not blank. */
export async function readCsv(file: SourceFile, required: readonly string[]): Promise<CsvRow[]> {
  const text = withLineFeeds(await readWholeText(file));
  const header = findHeader(text, required);
  if (!header) throw notABackup(`${file.path} has no columns named ${required.join(' and ')}`);
  const { columns, delimiter, line, offset } = header;
  const refuse = (row: number, fault: string): Error =>
    notABackup(`row ${line + row + 1} of ${file.path} ${fault}`);

  const { data, errors } = Papa.parse<string[]>(text.slice(offset), { delimiter, newline: '\n' });
  const [error] = errors;
  if (error) {
    const isOpen = error.code === 'MissingQuotes';
    throw refuse(error.row ?? 0, isOpen ? 'has no closing quote' : 'has a stray quote');
  }
  const wide = data.findIndex((cells) => cells.slice(columns.length).some(isFilled));
  if (wide >= 0) throw refuse(wide, 'has more cells than the header');

  const rows = data.slice(1).filter((cells) => cells.some(isFilled));
  // People who type a file leave off empty cells, but not in the last row alone.
  const width = columns.map(isFilled).lastIndexOf(true) + 1;
  const firstShort = rows.find((cells) => cells.length < width);
  if (firstShort && firstShort === data.at(-1)) throw refuse(data.length - 1, 'is cut short');

  const places = new Map(columns.map((name, at) => [name, at]));
  return rows.map((cells) => (column) => cells[places.get(column) ?? -1]?.trim() ?? '');
}
