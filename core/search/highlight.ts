import { fold, isPlainAscii, queryWords } from './fold';

/** A stretch of the original text, in UTF-16 units, from `start` up to but not including `end`. */
export interface Highlight {
  readonly start: number;
  readonly end: number;
}

/** A character with whatever may compose with it: marks, and the later letters of a Hangul block. */
const CLUSTER = /[^](?:\p{M}|[\u1160-\u11ff])*/gu;

/** For each unit of the folded text, the stretch of the original that it came from. */
function originsOf(text: string): Highlight[] {
  const origins: Highlight[] = [];
  for (const { 0: cluster, index: start } of text.matchAll(CLUSTER)) {
    const origin = { start, end: start + cluster.length };
    for (let left = fold(cluster).length; left > 0; left--) origins.push(origin);
  }
  return origins;
}

/** Where the query's words fall on the text: in order, with touching stretches joined. */
export function highlight(text: string, query: string): Highlight[] {
  const folded = fold(text);
  const hits: Highlight[] = [];
  for (const word of queryWords(query)) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      hits.push({ start: at, end: at + word.length });
    }
  }
  const origins = hits.length === 0 || isPlainAscii(text) ? [] : originsOf(text);
  const joined: Highlight[] = [];
  for (const hit of hits.sort((a, b) => a.start - b.start)) {
    const start = origins[hit.start]?.start ?? hit.start;
    const end = origins[hit.end - 1]?.end ?? hit.end;
    const last = joined[joined.length - 1];
    if (!last || last.end < start) joined.push({ start, end });
    else joined[joined.length - 1] = { start: last.start, end: Math.max(last.end, end) };
  }
  return joined;
}
