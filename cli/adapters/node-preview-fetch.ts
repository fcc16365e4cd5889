import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { systemClock, type Previewer } from '@notesort/core';
import {
  createPreviewFetch,
  isPrivateHost,
  type FetchOptions,
  type Send,
} from '@notesort/core/links/fetch';
import { Agent, fetch } from 'undici';

const NO_ROUTE = ['ENETUNREACH', 'ENETDOWN', 'EAI_AGAIN'];

/** Where names lead, and which addresses are private. */
export interface Network {
  resolve(host: string): Promise<LookupAddress[]>;
  isPrivate(address: string): boolean;
}

const realNetwork: Network = {
  resolve: (host) => lookup(host, { all: true }),
  isPrivate: isPrivateHost,
};

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
}

/** Resolves the name once and connects to what it checked, so the name cannot change its answer. */
function sendOver(network: Network): Send {
  return async (url, hop, admit) => {
    const host = url.hostname.replace(/^\[|\]$/g, '');
    const all = await Promise.race([network.resolve(host), rejectOnAbort(hop.signal)]);
    const open = all.filter(({ address }) => !network.isPrivate(address));
    admit(open.length === 0);
    const checked = open.length > 0 ? open : all;
    const dispatcher = new Agent({
      connect: { autoSelectFamily: true, lookup: (_host, _options, done) => done(null, checked) },
    });
    hop.signal.addEventListener('abort', () => void dispatcher.destroy());
    // undici declares a `Response` of its own, which is the standard one in all that is used.
    return (await fetch(url.href, { ...hop, dispatcher })) as unknown as Response;
  };
}

function isOffline(failure: unknown): boolean {
  if (!(failure instanceof Error)) return false;
  if (failure instanceof AggregateError) return failure.errors.every(isOffline);
  const { code = '' } = failure as NodeJS.ErrnoException;
  // With no network, macOS and Windows say that the name does not exist.
  if (code === 'ENOTFOUND') return !hasConnection();
  return NO_ROUTE.includes(code) || isOffline(failure.cause);
}

function hasConnection(): boolean {
  const addresses = Object.values(networkInterfaces()).flatMap((each) => each ?? []);
  return addresses.some(({ internal, address }) => !internal && !address.startsWith('fe80:'));
}

type Options = Pick<FetchOptions, 'thumbnails'> &
  Partial<Pick<FetchOptions, 'clock'> & { readonly network: Network }>;

export function nodePreviewFetch({
  network = realNetwork,
  ...options
}: Options): Previewer['fetch'] {
  return createPreviewFetch({
    clock: systemClock,
    ...options,
    send: sendOver(network),
    isOffline: async (failure) => isOffline(failure),
  });
}
