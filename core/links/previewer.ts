export const THUMBNAIL_FORMATS = ['jpeg', 'png', 'gif', 'webp', 'avif'] as const;

export interface Thumbnail {
  readonly format: (typeof THUMBNAIL_FORMATS)[number];
  readonly bytes: Uint8Array;
}

/** What a page says of itself. Both are null for a page that says nothing, or is not HTML. */
export interface Headline {
  readonly title: string | null;
  readonly imageUrl: string | null;
}

export interface Preview extends Headline {
  readonly kind: 'found';
  readonly thumbnail: Thumbnail | null;
}

/** Only `failed` is the page's fault. `unavailable` means that nothing here can fetch pages. */
export type PreviewOutcome = Preview | { readonly kind: 'failed' | 'offline' | 'unavailable' };

export interface Previewer {
  /** How many pages may be on their way together. */
  readonly atOnce: number;
  /** Ends soon after the signal aborts. Whatever the page or the network does is an outcome. */
  fetch(url: string, signal: AbortSignal): Promise<PreviewOutcome>;
}

export interface LinkPorts {
  /** Without one, links are kept and show their host. */
  readonly previewer?: Previewer;
}
