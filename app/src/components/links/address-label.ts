import { partsOf } from '@notesort/core';

/** More than fits on a line. */
const SHOWN_LENGTH = 200;

export function hostOf(url: string): string {
  return partsOf(url)?.host.slice(0, SHOWN_LENGTH) ?? '';
}

/** What follows the host, which tells apart two links that have no headline. */
export function pathOf(url: string): string {
  const { path = '', query = '', fragment = '' } = partsOf(url) ?? {};
  const rest = `${path}${query && `?${query}`}${fragment}`;
  return rest === '/' ? '' : rest.slice(0, SHOWN_LENGTH);
}
