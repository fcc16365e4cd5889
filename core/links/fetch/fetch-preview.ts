import { HTTPError } from 'ky';
import type { Headline, Previewer, PreviewOutcome } from '../previewer';
import { downloadThumbnail } from './download-thumbnail';
import { readBody } from './read-body';
import { createPageReader } from './read-page';
import { RefusedError, transfer, type Arrival, type TransferPorts } from './transfer';

/** Counted after decompression. */
export const MAX_PAGE_BYTES = 512 * 1024;
const ACCEPT = 'text/html,application/xhtml+xml;q=0.9,*/*;q=0.1';
const HTML = /^\s*(?:text\/html|application\/xhtml\+xml)\s*(?:[;,]|$)/i;
const NO_HEADLINE: Headline = { title: null, imageUrl: null };

export interface FetchOptions extends TransferPorts {
  /** Without this, a preview has only the address of its image. */
  readonly thumbnails: boolean;
  /** Whether a request that failed like this did so because the device has no connection. */
  readonly isOffline: (failure: unknown) => Promise<boolean>;
}

async function readHeadline({ url, response }: Arrival): Promise<Headline> {
  const contentType = response.headers.get('content-type') ?? 'text/html';
  if (!HTML.test(contentType)) return NO_HEADLINE;
  const reader = createPageReader(url, contentType);
  const end = await readBody(response, MAX_PAGE_BYTES, reader.write);
  const headline = reader.end();
  if (end === 'broken' && headline.title === null) throw new Error('The page broke off.');
  return headline;
}

/** Fetches previews over a platform's streaming `fetch`. */
export function createPreviewFetch(options: FetchOptions): Previewer['fetch'] {
  async function fetchPreview(url: string, signal: AbortSignal): Promise<PreviewOutcome> {
    const wanted = { url, signal, accept: ACCEPT, mayBePrivate: true };
    const { headline, mayBePrivate } = await transfer(options, wanted, async (arrival) => ({
      headline: await readHeadline(arrival),
      mayBePrivate: arrival.isPrivate,
    }));
    const thumbnail =
      options.thumbnails && headline.imageUrl !== null
        ? await downloadThumbnail(options, { url: headline.imageUrl, signal, mayBePrivate })
        : null;
    return { kind: 'found', ...headline, thumbnail };
  }

  async function explain(failure: unknown): Promise<PreviewOutcome> {
    const answered = failure instanceof HTTPError || failure instanceof RefusedError;
    return { kind: !answered && (await options.isOffline(failure)) ? 'offline' : 'failed' };
  }

  return (url, signal) => fetchPreview(url, signal).catch(explain);
}
