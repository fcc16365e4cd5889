import { isDeepStrictEqual } from 'node:util';

/** No problem, or one that names the subject and both values. */
export function differences(subject: string, found: unknown, wanted: unknown): string[] {
  const plain = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));
  return isDeepStrictEqual(plain(found), plain(wanted))
    ? []
    : [`${subject}: found ${JSON.stringify(found)}, wanted ${JSON.stringify(wanted)}`];
}

/** Compares a list, in any order, with the keys of a table that gives the reason for each. */
export function againstReasons(
  subject: string,
  found: readonly string[],
  reasons: Record<string, string>,
): string[] {
  const wanted = Object.keys(reasons);
  return [
    ...found.filter((one) => !wanted.includes(one)).map((one) => `${subject}: ${one} has no use`),
    ...wanted.filter((one) => !found.includes(one)).map((one) => `${subject}: ${one} is missing`),
  ];
}
