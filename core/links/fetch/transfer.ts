import ky from 'ky';
import type { Clock } from '../../time/clock';
import { toWebUrl } from './web-url';

/** Covers a whole transfer: every redirect, and the body. */
export const TIME_LIMIT_MS = 8000;
const MAX_REDIRECTS = 10;
const REDIRECTS = [301, 302, 303, 307, 308];
const USER_AGENT = 'Mozilla/5.0 (compatible; Notesort link preview)';

/** One request, as a streaming `fetch` takes it. */
interface Hop {
  readonly headers: Record<string, string>;
  readonly signal: AbortSignal;
  readonly redirect: 'manual';
  readonly credentials: 'omit';
}

/**
 * Makes one request. Before it connects, it tells `admit` whether the host is private, and it
 * gives up if that throws.
 */
export type Send = (url: URL, hop: Hop, admit: (isPrivate: boolean) => void) => Promise<Response>;

export interface TransferPorts {
  readonly send: Send;
  readonly clock: Pick<Clock, 'after'>;
}

export interface Wanted {
  readonly url: string;
  readonly accept: string;
  /** True for an address that the user saved, or that a private page named. */
  readonly mayBePrivate: boolean;
  readonly signal: AbortSignal;
}

export interface Arrival {
  /** Where the redirects ended. */
  readonly url: URL;
  readonly isPrivate: boolean;
  readonly response: Response;
}

/** The site answered, with something that is not followed. */
export class RefusedError extends Error {
  override readonly name = 'RefusedError';
}

async function request(send: Send, url: URL, wanted: Wanted): Promise<Arrival> {
  const target = Object.assign(new URL(url.href), { username: '', password: '', hash: '' });
  const headers = { Accept: wanted.accept, 'User-Agent': USER_AGENT };
  let isPrivate = false;
  function admit(hostIsPrivate: boolean): void {
    if (hostIsPrivate && !wanted.mayBePrivate) throw new RefusedError('A private address.');
    isPrivate = hostIsPrivate;
  }
  // These go straight to the platform: React Native's `Request`, which ky builds, drops `redirect`.
  const hop: Hop = { headers, signal: wanted.signal, redirect: 'manual', credentials: 'omit' };
  const response = await ky.get(target.href, {
    fetch: () => send(target, hop, admit),
    throwHttpErrors: (status) => !REDIRECTS.includes(status),
    // ky's time limit would end with the headers, and retries are the job's.
    timeout: false,
    retry: 0,
  });
  return { url: target, isPrivate, response };
}

/**
 * Gets an address, following redirects by hand so that each is checked, and hands the answer to
 * `read`. Then, or when time is up, it aborts: on a phone, cancelling a body leaves it downloading.
 */
export async function transfer<Result>(
  { send, clock }: TransferPorts,
  wanted: Wanted,
  read: (arrival: Arrival) => Promise<Result>,
): Promise<Result> {
  let hop = new AbortController();
  let over = wanted.signal.aborted;
  function end(): void {
    over = true;
    hop.abort();
  }
  const cancelTimer = clock.after(TIME_LIMIT_MS, end);
  wanted.signal.addEventListener('abort', end);
  try {
    let url = toWebUrl(wanted.url);
    let { mayBePrivate } = wanted;
    for (let count = 0; url && !over && count <= MAX_REDIRECTS; count++) {
      const arrival = await request(send, url, { ...wanted, mayBePrivate, signal: hop.signal });
      if (arrival.response.ok) return await read(arrival);
      const location = arrival.response.headers.get('location');
      url = location === null ? null : toWebUrl(escapeBytes(location), url);
      mayBePrivate = arrival.isPrivate;
      hop.abort();
      hop = new AbortController();
    }
    throw new RefusedError('The address leads to no web page.');
  } finally {
    end();
    cancelTimer();
    wanted.signal.removeEventListener('abort', end);
  }
}

/** Some sites put raw UTF-8 in a header, which is read as one character for each byte. */
function escapeBytes(header: string): string {
  return header.replace(/(?:[\xc2-\xf4][\x80-\xbf]+)+/g, (bytes) =>
    [...bytes].map((byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`).join(''),
  );
}
