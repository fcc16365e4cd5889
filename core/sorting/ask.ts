import type { Note } from '../model/note';
import type { Clock } from '../time/clock';
import { answerOf, likeliestFirst } from './built-in-model';
import type { BuiltInModel } from './built-in/model';
import type { Outcome } from './decide';
import { followOwner, type Example } from './learning/follow-owner';
import { MAX_FAILURES } from './queue';
import { parseAnswer, SLOW_CALL_MS, SorterBusyError, type Sorter } from './sorter';

/** The models that can answer now. The built-in one also supplies guesses and learning. */
export interface Chain {
  readonly system: Sorter | null;
  readonly builtIn: BuiltInModel | null;
}

function withinLimit<T>(clock: Clock, call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(SLOW_CALL_MS, () => reject(new Error('The model took too long.')));
    call.then(resolve, reject).finally(cancel);
  });
}

/** Asks the chain about one note. It rejects only with `SorterBusyError`. */
export async function ask(
  { system, builtIn }: Chain,
  note: Note,
  examples: readonly Example[],
  clock: Clock,
): Promise<Outcome> {
  if (!system && !builtIn) return { kind: 'unavailable' };
  try {
    const reading = await builtIn?.read(note.text);
    let answer = reading ? answerOf(reading) : null;
    if (system) {
      try {
        answer = parseAnswer(await withinLimit(clock, system.classify(note.text)));
      } catch (failure) {
        const lastTry = note.sortFailures + 1 >= MAX_FAILURES;
        if (failure instanceof SorterBusyError || !reading) throw failure;
        if (!lastTry && (await system.isAvailable())) throw failure;
      }
    }
    return {
      kind: 'answered',
      answer: answer && reading ? followOwner(answer, reading.vector, examples) : answer,
      likeliest: reading ? likeliestFirst(reading) : [],
    };
  } catch (failure) {
    if (failure instanceof SorterBusyError) throw failure;
    return { kind: 'failed' };
  }
}
