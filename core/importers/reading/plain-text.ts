const CONTROL = /[^\t\n\f\r -\uffff]/;
const DATA = /^\s*(?:\{\s*(?:["}]|$)|\[\s*(?:[{"]|\]\s*$)|<\?xml|<!doctype|<html|%PDF-|\{\\rtf)/i;

/** Whether a file begins as typed text, and not as binary data, JSON or a web page. */
export function isPlainText(head: string): boolean {
  return !CONTROL.test(head) && !DATA.test(head);
}
