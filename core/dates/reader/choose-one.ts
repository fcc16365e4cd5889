import { TAKEN, type Part } from './part';
import { isAboutMoving } from './vocabulary';

interface Candidate {
  readonly part: Part;
  readonly value: unknown;
}

const lead = ({ before, words }: Part): string =>
  before + (/^(?:on|by|before) /.exec(words)?.[0] ?? '');

/** Ways to tell when a note is due from the other days or times that it mentions, best first. */
const PREFERENCES: readonly ((part: Part) => boolean)[] = [
  // `move dentist from tue to thu`
  ({ before }) => isAboutMoving(before) && / to (?:the )?$/.test(before),
  (part) =>
    /\bremind(?:er)?(?: me| us| for)?(?: on| at)?(?: the)? (?:§+ (?:at )?)?$/.test(lead(part)),
  // `3 to 5 March`, `from Monday until Friday`
  (part) =>
    !/§ ?(?:-|to|until|through) ?(?:the )?$/.test(part.before) &&
    !/\buntil (?:the )?$/.test(part.before),
  // `buy cake Thursday for Saturday's party`
  (part) =>
    !part.after.startsWith("'s") &&
    !/\b(?:for|about|re|of)(?: [a-z']+){0,3} (?:§+ (?:at )?)?$/.test(lead(part)),
  (part) => /\b(?:by|before|due|deadline):?(?: on| the| §+)* $/.test(lead(part)),
  // `proofread tonight, she submits Monday`
  ({ words, before }) => /^(?:today|tonight|tomorrow)$/.test(words) && !before.includes(TAKEN),
];

/** `tue or thu`, `8am and 8pm` */
export const hasAlternative = ({ after }: Part): boolean =>
  /^,? (?:or|and|[&+]) (?:on |at |the )*§/.test(after);

/** The candidate that the note is due on, or null if it names several and favours none. */
export function chooseOne<One extends Candidate>(candidates: readonly One[]): One | null {
  let left = candidates;
  const agree = (): boolean => left.every(({ value }) => value === left[0]?.value);
  if (!agree() && left.some(({ part }) => hasAlternative(part))) return null;
  for (const isPreferred of PREFERENCES) {
    if (agree()) break;
    const preferred = left.filter(({ part }) => isPreferred(part));
    if (preferred.length > 0) left = preferred;
  }
  return agree() ? (left[0] ?? null) : null;
}
