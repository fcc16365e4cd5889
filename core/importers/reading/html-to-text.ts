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

/** Converts the elements as they open. Each returns what to do when it closes. */
class Converter {
  readonly out = new MarkdownLines();
  hidden = 0;
  private code = 0;
  private readonly lists: { isNumbered: boolean; isChecklist: boolean; count: number }[] = [];
  private cells = 0;
  private rowsDone = 0;
  /** Inside a link or struck text, which is written as a whole when it closes. */
  private held: string | undefined;

  text(text: string): void {
    if (this.hidden > 0) return;
    if (this.held !== undefined) this.held += text;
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
    if (this.held !== undefined) {
      if (name === 'br' || BLOCKS.has(name)) this.held += ' ';
      return undefined;
    }
    if (name === 'pre' || /-en-codeblock: ?true/.test(style)) return this.codeBlock();
    if (/^h[1-6]$/.test(name)) return this.block(`${'#'.repeat(Number(name[1]))} `);
    if (BLOCKS.has(name)) return this.block();
    if (/^(?:s|strike|del)$/.test(name)) return this.inline((words) => words && `~~${words}~~`);
    switch (name) {
      case 'a':
        return this.link(attributes.href?.trim() ?? '');
      case 'ul':
      case 'ol':
        return this.list(name === 'ol', style, Number(attributes.start ?? 1) || 1);
      case 'li':
        return this.item(style);
      case 'blockquote':
        return this.indented('> ');
      case 'table':
        if (out.rows === 0) this.rowsDone = 0;
        return this.block();
      case 'tr':
        return this.row();
      case 'td':
      case 'th':
        return this.cell();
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
    if (out.rows > 0) return out.write(checkbox(isChecked).slice(2));
    out.end();
    out.marker = checkbox(isChecked);
  }

  private block(marker = ''): () => void {
    const { out } = this;
    out.end();
    const before = out.marker;
    if (out.rows === 0) out.marker ||= marker;
    return () => {
      out.end();
      // An empty heading or checkbox must not lend its mark to the next line.
      if (out.marker) out.marker = before;
    };
  }

  private indented(indent: string, marker = ''): () => void {
    const { out } = this;
    out.end();
    out.indents.push(indent);
    if (marker && out.rows === 0) out.marker = marker;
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
    else if (this.out.rows === 0) this.out.marker = list?.isNumbered ? `${list.count++}. ` : '- ';
    return close;
  }

  private codeBlock(): () => void {
    if (this.code++ === 0) this.ownLine('```');
    return () => {
      if (--this.code === 0) this.ownLine('```');
    };
  }

  private row(): () => void {
    const { out } = this;
    out.end();
    if (out.rows++ === 0) this.cells = 0;
    return () => {
      if (--out.rows > 0 || this.cells === 0) return;
      out.writeWords(' |');
      out.end();
      if (this.rowsDone++ === 0) this.ownLine(`${'| --- '.repeat(this.cells)}|`);
    };
  }

  private cell(): undefined {
    if (this.out.rows === 1) this.cells++;
    this.out.writeWords(this.out.rows === 1 ? ' | ' : ' ');
  }

  private inline(format: (words: string) => string): () => void {
    this.held = '';
    return () => {
      const held = this.held ?? '';
      this.held = undefined;
      const before = /^\s/.test(held) ? ' ' : '';
      const after = /\s/.test(held.slice(-1)) ? ' ' : '';
      this.out.writeWords(before + format(oneLine(held)) + after);
    };
  }

  private link(href: string): (() => void) | undefined {
    if (this.code > 0 || !/^(?:https?|ftp|mailto|tel):/i.test(href)) return undefined;
    const bare = (address: string): string => address.replace(/^\w+:(?:\/\/)?|\/$/g, '');
    return this.inline((words) => {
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
    onopentag(name, attributes) {
      if (converter.hidden > 0) return void closers.push(undefined);
      const replacement = replace?.(name, attributes);
      if (replacement !== undefined) converter.ownLine(replacement);
      closers.push(replacement === undefined ? converter.open(name, attributes) : converter.hide());
    },
    ontext: (text) => converter.text(text),
    onclosetag: () => closers.pop()?.(),
  });
  return converter.out.toString();
}
