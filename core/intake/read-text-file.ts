import { decoderFor } from '../backup/read-file';
import { MAX_TEXT_LENGTH } from '../model/note-text';
import { UserError } from '../model/user-error';

export interface TextFile {
  readonly byteLength: number;
  bytes(): Promise<Uint8Array>;
}

/** A character takes at most four bytes, as does a byte-order mark. */
const MAX_BYTES = 4 * (MAX_TEXT_LENGTH + 1);

/** The words of a shared file in UTF-8 or UTF-16. Any other is refused rather than garbled. */
export async function readTextFile(file: TextFile): Promise<string> {
  if (file.byteLength > MAX_BYTES) {
    const message = 'That file is too long for a note. Use Import in Settings.';
    throw new UserError('text-too-long', message);
  }
  try {
    const bytes = await file.bytes();
    return decoderFor(bytes, true).decode(bytes);
  } catch (cause) {
    throw new UserError('bad-input', 'That file could not be read as text.', { cause });
  }
}
