import { UserError } from './user-error';

export const MAX_TEXT_LENGTH = 20_000;

export function isBlank(text: string): boolean {
  return !/[^\s\u200b]/.test(text);
}

/** Counts code points, so that an emoji is one character. */
export function isTooLong(text: string): boolean {
  if (text.length <= MAX_TEXT_LENGTH) return false;
  return text.length > 2 * MAX_TEXT_LENGTH || [...text].length > MAX_TEXT_LENGTH;
}

/** SQLite on an iPhone and in a browser ends a text at its first NUL, so none is ever stored. */
export function storable(text: string): string {
  return text.replaceAll('\0', '\ufffd');
}

/** Why this text cannot be saved, or null if it can. A note with a photo needs no words. */
export function textProblem(text: string, hasPhoto = false): UserError | null {
  if (isTooLong(text)) {
    return new UserError(
      'text-too-long',
      'A note can have up to 20,000 characters. Shorten it, or save it as two notes.',
    );
  }
  if (isBlank(text) && !hasPhoto) return new UserError('blank-text', 'Write something first.');
  return null;
}
