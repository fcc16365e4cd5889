import type { FileSink, PickedFile } from '@notesort/core';

export const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
} as const;

export interface Picked {
  readonly files: readonly PickedFile[];
  /** Removes any copy that was made for the app. */
  discard(): void;
}

interface Outgoing {
  readonly sink: FileSink;
  /** Gives the finished file to the user: by the share sheet, or as a download. */
  deliver(): Promise<void>;
}

interface FileDropListener {
  onFiles(picked: Picked): void;
  onHover(hovering: boolean): void;
}

/** How files get in and out of the app. */
export interface Transfer {
  /** No files if the user cancelled. */
  pick(): Promise<Picked>;
  /** Replaces the app's copy of the export before it. */
  begin(name: string, type: keyof typeof FILE_TYPES): Promise<Outgoing>;
  /** Removes the app's copy of the last export. */
  forget(): Promise<void>;
  /** Only a browser has drops. Returns the way to stop listening. */
  listenForDrops(listener: FileDropListener): () => void;
}
