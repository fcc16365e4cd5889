import type { Category } from '../../model/category';

/** A note that its owner filed. */
export interface Example {
  readonly category: Category;
  readonly vector: Int8Array;
  /** What the built-in model says of this note. */
  readonly predicted: Category;
}

interface Answer {
  category: Category;
  confidence: number;
}

/** Comparing a note with this many takes a few milliseconds on Hermes. */
export const MAX_EXAMPLES = 500;

const ALIKE = 0.6;

function similarity(first: Int8Array, second: Int8Array): number {
  let both = 0;
  let firstSize = 0;
  let secondSize = 0;
  for (let at = 0; at < first.length; at++) {
    const a = first[at] as number;
    const b = second[at] as number;
    both += a * b;
    firstSize += a * a;
    secondSize += b * b;
  }
  return both / Math.sqrt(firstSize * secondSize) || 0;
}

/** The answer, moved to where the owner has filed notes like this one. */
export function followOwner(
  answer: Answer,
  vector: Int8Array,
  examples: readonly Example[],
): Answer {
  let followed = answer;
  let nearest = ALIKE;
  for (const example of examples) {
    if (example.predicted !== answer.category) continue;
    const likeness = similarity(vector, example.vector);
    if (likeness < nearest) continue;
    nearest = likeness;
    followed = { category: example.category, confidence: Math.min(likeness, 1) };
  }
  return followed;
}
