import { checkbox, oneLine } from './compose-text';
import { MarkdownLines } from './markdown-lines';
import { scanHtml } from './markup';

type Attributes = Readonly<Record<string, string | undefined>>;

/** Text that stands for an element and all that is in it, or undefined to convert it as usual. */
type Replace = (name: string, attributes: Attributes) => string | undefined;

const names = (list: string): ReadonlySet<string> => new Set(list.split(' '));
const HIDDEN = names('head script style title template svg');
const BLOCKS = names(
  'address article aside caption center dd div dl dt figcaption figure footer header main nav p section',
);

const MAX_CELL_LINES = 4;

/** Converts the elements as they open. Each returns what to do when it closes. */
class Converter {
  readonly out = new MarkdownLines();
  hidden = 0;
  private code = 0;
  private readonly lists: { isNumbered: boolean; isChecklist: boolean; count: number }[] = [];
  /** For each open table: how many rows it has given, and the line at which each cell began. */
  private readonly tables: { rows: number; cells: number[]; holdsTable: boolean }[] = [];
  /** The open link and struck text, each of which is written as a whole when it closes. */
  private readonly spans: { kind: 'link' | 'struck'; text: string }[] = [];

  text(text: string): void {
    if (this.hidden > 0) return;
    const span = this.spans.at(-1);
    if (span) span.text += text;
    else if (this.code === 0) this.out.writeWords(text);
    else {
      text.split('\n').forEach((line, at) => {
        if (at > 0) this.out.end(true);
        if (line) this.out.write(line);
      });
    }
  }

  open(name: string, attributes: Attributes): (() => void) | undefined {
    const { out } = this;
    const style = attributes.style ?? '';
    if (HIDDEN.has(name)) return this.hide();
    if (name === 'a') return this.link(attributes.href?.trim() ?? '');
    if (/^(?:s|strike|del)$/.test(name) || (name === 'span' && style.includes('line-through'))) {
      return this.span('struck', (words) => words && `~~${words}~~`);
    }
    if (this.spans.length > 0) {
      if (BLOCKS.has(name) || /^(?:br|li|td|h\d)$/.test(name)) this.text(' ');
      return undefined;
    }
    if (name === 'pre' || /-en-codeblock: ?true/.test(style)) return this.codeBlock();
    if (/^h[1-6]$/.test(name)) return this.block(`${'#'.repeat(Number(name[1]))} `);
    if (BLOCKS.has(name)) return this.block();
    switch (name) {
      case 'ul':
      case 'ol':
        return this.list(name === 'ol', style, Number(attributes.start ?? 1) || 1);
      case 'li':
        return this.item(style);
      case 'blockquote':
        return this.indented('> ');
      case 'table':
        return this.table();
      case 'tr':
        return this.row();
      case 'td':
      case 'th':
        out.end();
        this.tables.at(-1)?.cells.push(out.lines.length);
        return this.block();
      case 'br':
        out.end(true);
        break;
      case 'hr':
        this.ownLine('---');
        break;
      case 'en-todo':
        this.box(attributes.checked === 'true');
    }
    return undefined;
  }

  hide(): () => void {
    this.hidden++;
    return () => void this.hidden--;
  }

  ownLine(text: string): void {
    for (const line of text ? text.split('\n') : []) {
      this.out.end();
      this.out.write(line);
      this.out.end();
    }
  }

  private box(isChecked: boolean): void {
    const { out } = this;

    out.end();
    out.marker = checkbox(isChecked);
  }

  private block(marker = ''): () => void {
    const { out } = this;
    out.end();
    const before = out.marker;
    out.marker ||= marker;
    return () => {
      out.end();
      // An empty heading or checkbox must not lend its mark to the next line.
      if (out.marker) out.marker = before;
    };
  }

  private indented(indent: string): () => void {
    const { out } = this;
    out.end();
    out.indents.push(indent);

    return () => {
      out.end();
      out.indents.pop();
      out.marker = '';
    };
  }

  private list(isNumbered: boolean, style: string, start: number): () => void {
    this.lists.push({ isNumbered, isChecklist: /--en-todo: ?true/.test(style), count: start });
    // The list carries the indent, since Evernote puts an inner list beside its item, not in it.
    const close = this.indented('  ');
    return () => {
      close();
      this.lists.pop();
    };
  }

  private item(style: string): () => void {
    const list = this.lists.at(-1);
    const close = this.block();
    if (list?.isChecklist) this.box(/--en-checked: ?true/.test(style));
    else this.out.marker = list?.isNumbered ? `${list.count++}. ` : '- ';
    return close;
  }

  private codeBlock(): () => void {
    if (this.code++ === 0) this.ownLine('```');
    return () => {
      if (--this.code === 0) this.ownLine('```');
    };
  }

  private table(): () => void {
    const outer = this.tables.at(-1);
    if (outer) outer.holdsTable = true;
    this.tables.push({ rows: 0, cells: [], holdsTable: false });
    this.out.end();
    return () => void this.tables.pop();
  }

  /** A row of short cells becomes one line. Any other only lays out a page, and keeps its lines. */
  private row(): () => void {
    const { out } = this;
    return () => {
      out.end();
      const table = this.tables.at(-1);
      const starts = table?.cells.splice(0) ?? [];
      const ends = [...starts.slice(1), out.lines.length];
      const isShort = starts.every((start, at) => (ends[at] ?? 0) - start <= MAX_CELL_LINES);
      if (!table || table.holdsTable || starts.length < 2 || !isShort) return;
      const cells = starts.map((start, at) => oneLine(out.lines.slice(start, ends[at]).join(' ')));
      out.lines.length = starts[0] ?? 0;
      this.ownLine(oneLine(`| ${cells.map((cell) => cell.replaceAll('|', '\\|')).join(' | ')} |`));
      if (table.rows++ === 0) this.ownLine(`${'| --- '.repeat(cells.length)}|`);
    };
  }

  private span(
    kind: 'link' | 'struck',
    format: (words: string) => string,
  ): (() => void) | undefined {
    if (this.code > 0 || this.spans.some((open) => open.kind === kind)) return undefined;
    const span = { kind, text: '' };
    this.spans.push(span);
    return () => {
      this.spans.pop();
      const before = /^\s/.test(span.text) ? ' ' : '';
      const after = /\s/.test(span.text.slice(-1)) ? ' ' : '';
      this.text(before + format(oneLine(span.text)) + after);
    };
  }

  private link(href: string): (() => void) | undefined {
    if (!/^(?:https?|ftp|mailto|tel):/i.test(href)) return undefined;
    const bare = (address: string): string => address.replace(/^\w+:(?:\/\/)?|\/$/g, '');
    return this.span('link', (words) => {
      if (words && bare(words) !== bare(href)) return `[${words}](${href.replaceAll(' ', '%20')})`;
      return /^(?:mailto|tel)/i.test(href) ? bare(href) : href;
    });
  }
}

/**
 * A note's HTML as light Markdown: headings, lists, checklists, quotations, code, tables, links and
 * struck text. Fonts, colours, bold and italics are dropped, so that the words read as they did.
 */
export function htmlToText(html: string, where: string, replace?: Replace): string {
  const converter = new Converter();
  const closers: ((() => void) | undefined)[] = [];
  scanHtml(html, where, {
    onopentag(name, attributes, isImplied) {
      // The parser takes the end of `<br></br>` for a second break.
      if (converter.hidden > 0 || isImplied) return void closers.push(undefined);
      const replacement = replace?.(name, attributes);
      if (replacement !== undefined) converter.ownLine(replacement);
      closers.push(replacement === undefined ? converter.open(name, attributes) : converter.hide());
    },
    ontext: (text) => converter.text(text),
    onclosetag: () => closers.pop()?.(),
  });
  return converter.out.toString();
}
