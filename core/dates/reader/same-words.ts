import { toPlainText } from './plain-text';

/** Whether two phrases differ in nothing but case and spelling, like `Tmrw` and `tomorrow`. */
export function sameWords(one: string, other: string): boolean {
  return toPlainText(one).lower === toPlainText(other).lower;
}

/** Whether every word of the phrase still stands, whole, anywhere in the text. */
export function holdsWords(text: string, phrase: string): boolean {
  const lower = text.toLowerCase();
  return (phrase.toLowerCase().match(/[a-z\d]+/g) ?? []).every(
    (word) => lower.includes(word) && new RegExp(`\\b${word}\\b`).test(lower),
  );
}
