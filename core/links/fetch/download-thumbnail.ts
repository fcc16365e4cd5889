import { imageDimensionsFromData } from 'image-dimensions';
import { THUMBNAIL_FORMATS, type Thumbnail } from '../previewer';
import { joinBytes } from './join-bytes';
import { readBody } from './read-body';
import { transfer, type TransferPorts, type Wanted } from './transfer';

const MAX_THUMBNAIL_BYTES = 2 * 2 ** 20;
/** A small file can still unpack to a picture that fills the memory. */
const MAX_THUMBNAIL_PIXELS = 25_000_000;
const ACCEPT = 'image/webp,image/jpeg,image/png,image/gif';

/** Goes by the bytes and not by what the site calls them. SVG can hold a script, and is refused. */
function toThumbnail(bytes: Uint8Array): Thumbnail | null {
  const image = imageDimensionsFromData(bytes);
  const format = THUMBNAIL_FORMATS.find((known) => known === image?.type);
  const pixels = image ? image.width * image.height : 0;
  // One pixel is a counter's, or a stand-in for no picture.
  return format && pixels > 1 && pixels <= MAX_THUMBNAIL_PIXELS ? { format, bytes } : null;
}

/** Null for anything but a whole image within the limits. The preview then does without. */
export function downloadThumbnail(
  ports: TransferPorts,
  wanted: Omit<Wanted, 'accept'>,
): Promise<Thumbnail | null> {
  return transfer(ports, { ...wanted, accept: ACCEPT }, async ({ response }) => {
    if (Number(response.headers.get('content-length')) > MAX_THUMBNAIL_BYTES) return null;
    const chunks: Uint8Array[] = [];
    const end = await readBody(response, MAX_THUMBNAIL_BYTES + 1, (chunk) => {
      chunks.push(chunk);
      return false;
    });
    return end === 'complete' ? toThumbnail(joinBytes(chunks)) : null;
  }).catch(() => null);
}
