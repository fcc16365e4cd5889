import * as z from 'zod/mini';
import { THUMBNAIL_FORMATS } from './previewer';

// A browser cannot read other sites, so the web app asks the server that it came from.

export const PREVIEW_PATH = '/link-preview';

export const previewRequest = z.object({ url: z.string() });

/** A `PreviewOutcome` as JSON, with the thumbnail in base64. */
export const servedPreview = z.union([
  z.object({
    kind: z.literal('found'),
    title: z.nullable(z.string()),
    imageUrl: z.nullable(z.string()),
    thumbnail: z.nullable(z.object({ format: z.enum(THUMBNAIL_FORMATS), base64: z.string() })),
  }),
  z.object({ kind: z.enum(['failed', 'offline', 'unavailable']) }),
]);

export type ServedPreview = z.infer<typeof servedPreview>;
