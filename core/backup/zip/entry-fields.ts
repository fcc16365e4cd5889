import { utf8toString } from '@exodus/bytes/utf8.js';
import type { Instant } from '../../model/time';
import type { Clock } from '../../time/clock';
import * as zip from './zip-format';

/** The upper half of code page 437, in which Windows writes the names that fit it. */
const CP437 =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

export function numberAt(bytes: Uint8Array, at: number, size: 2 | 4 | 8): number {
  let value = 0;
  for (let byte = size - 1; byte >= 0; byte--) value = value * 256 + (bytes[at + byte] ?? 0);
  return value;
}

/** Where the data of an extra field begins, or past the end if there is none. */
function fieldIn(extra: Uint8Array, id: number): number {
  let at = 0;
  while (at < extra.length && numberAt(extra, at, 2) !== id) at += 4 + numberAt(extra, at + 2, 2);
  return at + 4;
}

/** Replaces each value that did not fit in 32 bits by its long form. */
export function widen(values: readonly number[], extra: Uint8Array): number[] {
  let at = fieldIn(extra, zip.ZIP64_FIELD) - 8;
  return values.map((value) => (value === zip.MAX_32 ? numberAt(extra, (at += 8), 8) : value));
}

/** macOS writes UTF-8 without setting the flag for it, so the bytes decide. */
export function entryName(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes);
  } catch {
    return Array.from(bytes, (byte) => CP437[byte - 128] ?? String.fromCharCode(byte)).join('');
  }
}

/** Seconds since 1970, which zips from macOS and Linux add. Zero if this one does not. */
export function unixTimeIn(extra: Uint8Array): number {
  return numberAt(extra, fieldIn(extra, zip.UNIX_TIME_FIELD) + 1, 4);
}

function fromDosTime(packed: number, clock: Clock): Date {
  const bits = (from: number, count: number): number => (packed >>> from) & (2 ** count - 1);
  const wall = Date.UTC(1980 + bits(25, 7), bits(21, 4) - 1, bits(16, 5), bits(11, 5), bits(5, 6));
  const minute = clock.toMoment(new Date(wall).toISOString().slice(0, 16));
  return new Date(minute.getTime() + bits(0, 5) * 2000);
}

/** When an entry last changed. A writer that does not know says 1980, or earlier. */
export function entryTime(unixTime: number, dosTime: number, clock: Clock): Instant | undefined {
  const moment = unixTime > 0 ? new Date(unixTime * 1000) : fromDosTime(dosTime, clock);
  return moment.getUTCFullYear() > 1980 && moment <= clock.now() ? moment.toISOString() : undefined;
}
