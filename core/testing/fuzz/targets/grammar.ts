import fc from 'fast-check';
import { HOSTILE_TEXTS } from '../../hostile-texts';

export const oneOf = (...texts: string[]) => fc.constantFrom(...texts);

/** Any of these words, which white space parts. */
export const wordOf = (list: string) => oneOf(...list.trim().split(/\s+/));

export const several = (part: fc.Arbitrary<string>, separator: string, maxLength = 6) =>
  fc.array(part, { minLength: 1, maxLength }).map((parts) => parts.join(separator));

/** A template whose gaps are drawn: shaped`<b>${words}</b>`. */
export function shaped(fixed: TemplateStringsArray, ...gaps: fc.Arbitrary<string>[]) {
  return fc.tuple(...gaps).map((drawn) => String.raw({ raw: fixed }, ...drawn));
}

export const address = shaped`${wordOf('https:// http:// HTTP:// www. https://me:pw@')}${wordOf(
  'a.example bücher.example [2001:db8::1] a.example:8080',
)}${several(wordOf('/ /a_(b) ?q=1&r=%20 #top /é . ) ! , %'), '', 3)}`;

/** What people write in a note. */
export const words = several(
  fc.oneof(
    wordOf('milk Sam, #home #é/b-c #12 C# tomorrow 3pm 2027-02-01 🎂 中文 (see) and'),
    oneOf('\n- [ ] eggs', '\n  1. [x] done', '\n```', '\n\n', 'every day', ...HOSTILE_TEXTS),
    address,
  ),
  ' ',
);

/** Nested HTML, as notes and web pages hold it. */
export const { html } = fc.letrec<{ html: string; element: string }>((tie) => ({
  html: several(fc.oneof({ maxDepth: 3 }, words, tie('element'), tie('element')), '', 3),
  element: fc
    .tuple(
      wordOf(
        'div p h2 ul ol li table tr td pre blockquote a s span br hr en-todo en-crypt img svg',
      ),
      oneOf(
        ...['', '', ' href="https://a.example/b c"', ' href="javascript:alert(1)"', ' start="7"'],
        ...[' style="--en-todo:true"', ' checked="true"', ' src="data:image/png;base64,AAAA"'],
      ),
      tie('html'),
    )
    .map(([name, attributes, inner]) => `<${name}${attributes}>${inner}</${name}>`),
}));

export const HTML_PIECES = [
  ...['<div>', '</div>', '<b>', '</b>', '<li>', '<ul>', '<table><tr><td>', '<td>a', '<tr>', '<br>'],
  ...['<a href="https://a.example/">', '<!--', '<![CDATA[', ']]>', '<script>', '<svg>', '&amp;'],
  ...['&#x', ' a§="b"', '<a ', '</x>', '<blockquote>'],
];
