import fc from 'fast-check';
import { HOSTILE_TEXTS } from '../hostile-texts';
import type { Target } from './target';

type Change = (text: string) => string;

const AWKWARD = [
  ...' \t\n\r\0"\'\\/<>&#*-.,:;()[]{}%0a',
  ...['\r\n', '\ud83d', '\ufeff', '\u2028', '\u200b', '\u0301', '\u00a0', '🎂', 'İ', 'ß'],
  ...['__proto__', 'constructor', '$&', '-1', '1e999'],
];

/** For each kind of value that formats hold, those at and past the ends of its range. */
const EDGE_VALUES: [RegExp, string[]][] = [
  [
    /\d{4}-\d\d-\d\d/g,
    ['0000-01-01', '0001-01-01', '1000-01-01', '1899-12-31', '2999-12-31', '9999-12-31'],
  ],
  [/\d{4}-\d\d-\d\d/g, ['2027-01-06', '2027-02-29', '2028-02-29', '2027-03-14', '8999-12-31']],
  [/\b\d{8}(?!\d)/g, ['00000101', '10000101', '16010101', '20270230', '89991231', '99991231']],
  [/\d\d:\d\d(?::[\d.]+)?Z/g, ['23:59:59.999Z', '00:00+23:59', '23:59-23:59', '24:00:00Z']],
  [/\d+/g, ['0', '-1', '1.5', '31', '366', '1000', '10000', '4294967296', '9'.repeat(25)]],
  [/https?:[^\s"<,]+/g, ['javascript:alert(1)', 'https://', 'http://[', 'https://\0', 'www.a']],
  [/(?<=[:[,])"[^"\\]*"/g, ['', ' ', '#', ...HOSTILE_TEXTS].map((text) => JSON.stringify(text))],
  [/(?<=":)(?:"[^"\\]*"|[\w.]+)/g, ['null', 'true', 'false', '0', '[]', '{}', '[null]']],
];

/** From 0 up to 1. `fc.nat` would favour the two ends of a text. */
const share = fc.noBias(fc.nat(9999)).map((step) => step / 10_000);
const placeIn = (whole: { length: number }, part: number) => Math.floor(whole.length * part);

const swapValue = fc
  .tuple(fc.constantFrom(...EDGE_VALUES), share, share)
  .map(([[pattern, values], where, which]): Change => (text) => {
    const found = [...text.matchAll(pattern)];
    const old = found[placeIn(found, where)];
    if (!old) return text;
    const value = values[placeIn(values, which)];
    return text.slice(0, old.index) + value + text.slice(old.index + old[0].length);
  });

/** Replaces a short stretch by what `edit` makes of it and of the rest. */
function editing<Value>(
  value: fc.Arbitrary<Value>,
  edit: (stretch: string, rest: string, value: Value) => string,
): fc.Arbitrary<Change> {
  return fc.tuple(share, fc.nat(30), value).map(([where, length, drawn]) => (text) => {
    const at = placeIn(text, where);
    return text.slice(0, at) + edit(text.slice(at, at + length), text.slice(at + length), drawn);
  });
}

const pieceOf = ({ pieces }: Target) =>
  fc.oneof(fc.constantFrom(...pieces), fc.constantFrom(...AWKWARD));

function applied(valid: Target['valid'], change: fc.Arbitrary<Change>, most: number) {
  return fc
    .tuple(valid, fc.array(change, { minLength: 1, maxLength: most }))
    .map(([text, changes]) => changes.reduce((changed, one) => one(changed), text));
}

/** Valid inputs as they are, with edge values, and cut, spliced, repeated or with bits flipped. */
export function damaged(target: Target): fc.Arbitrary<string> {
  const flip = (stretch: string, bit: number) =>
    String.fromCharCode(stretch.charCodeAt(0) ^ (1 << bit)) + stretch.slice(1);
  const damage = fc.oneof(
    editing(fc.nat(), (stretch) => stretch),
    editing(fc.nat(), (_, rest) => rest),
    editing(fc.nat(4), (stretch, rest, times) => stretch.repeat(2 + times) + rest),
    editing(fc.nat(7), (stretch, rest, bit) => flip(stretch, bit) + rest),
    editing(fc.tuple(target.valid, share), (_, __, [other, at]) => other.slice(placeIn(other, at))),
    editing(fc.string({ unit: 'binary' }), (_, rest, noise) => noise + rest),
    {
      weight: 3,
      arbitrary: editing(pieceOf(target), (stretch, rest, piece) => piece + stretch + rest),
    },
  );
  return fc.oneof(
    { weight: 2, arbitrary: target.valid },
    { weight: 3, arbitrary: applied(target.valid, swapValue, 2) },
    { weight: 4, arbitrary: applied(target.valid, damage, 3) },
  );
}

/**
 * Valid inputs in which one or two short runs are repeated up to the target's size. That gives
 * long lists, deep nesting and near misses for a pattern. A `§` in a piece is numbered.
 */
export function grown(target: Target): fc.Arbitrary<string> {
  const repeated = (unit: string) => {
    const length = Math.floor(target.size / 2 / (unit.replaceAll('§', '00000').length || 1));
    return Array.from({ length }, (_, count) => unit.replaceAll('§', `${count}`)).join('');
  };
  const units = fc.array(pieceOf(target), { minLength: 1, maxLength: 2 });
  const growth = fc.oneof(
    editing(fc.nat(), (stretch, rest) => repeated(stretch) + rest),
    editing(units, (stretch, rest, pieces) => repeated(pieces.join('')) + stretch + rest),
    fc.tuple(share, pieceOf(target)).map(([where, piece]): Change => (text) => {
      // Just after a mark, where a value or a list's next item begins.
      const starts = [...text.matchAll(/^|[[>\n]|[:=] ?"?/g)];
      const { index, 0: mark } = starts[placeIn(starts, where)]!;
      return text.slice(0, index + mark.length) + repeated(piece) + text.slice(index + mark.length);
    }),
  );
  return applied(target.valid, growth, 2);
}
