import type { IncomingMessage } from 'node:http';

/** A page of another site can send here, even under our name, but not with our origin. */
export function isFromOwnPage({ headers }: IncomingMessage, own: URL): boolean {
  return headers.host === own.host && headers.origin === own.origin;
}
