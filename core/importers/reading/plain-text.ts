const DATA =
  /^\s*(?:\{\s*(?:["}]|$)|\[\s*(?:\{|"(?![^\]\n]*\]\()|\]\s*$)|<\?xml|<!doctype|<html|%PDF-|\{\\rtf)/i;

/** Whether a file begins as typed text, and not as binary data, JSON or a web page. */
export function isPlainText(head: string): boolean {
  return head !== '' && !head.includes('\0') && !DATA.test(head);
}
