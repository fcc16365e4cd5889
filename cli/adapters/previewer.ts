import type { Previewer } from '@notesort/core';

/** Loads the code that fetches only when there is a link, since most commands have none. */
export function previewer(options: { readonly thumbnails: boolean }): Previewer {
  return {
    atOnce: 16,
    async fetch(url, signal) {
      const { nodePreviewFetch } = await import('./node-preview-fetch');
      return nodePreviewFetch(options)(url, signal);
    },
  };
}
