import type { Note } from '../model/note';
import type { Clock } from '../time/clock';
import { answerOf, likeliestFirst } from './built-in-model';
import type { BuiltInModel, Reading } from './built-in/model';
import { categoryOf, type Outcome } from './decide';
import { followOwner, type Example } from './learning/follow-owner';
import { MAX_FAILURES } from './queue';
import { parseAnswer, SLOW_CALL_MS, SorterBusyError, type Answer, type Sorter } from './sorter';
import { weighSchedule } from './weigh-schedule';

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

/**
 * What the system's model said of the owner's filed notes is not kept. Those that the built-in model
 * reads as it reads this note are taken to have had this answer, so that they can overrule it.
 * Of the rest only corrections count, or ticked tasks would draw in every note on their topic.
 */
function followOwnerAfterSystem(
  answer: Answer | null,
  reading: Reading,
  examples: readonly Example[],
): Answer | null {
  const [said, read] = [categoryOf(answer), categoryOf(answerOf(reading))];
  const followed = followOwner(
    { category: said, confidence: answer?.confidence ?? 0 },
    reading.vector,
    examples
      .filter(({ category, predicted }) => predicted === read || predicted !== category)
      .map((one) => (one.predicted === read ? { ...one, predicted: said } : one)),
  );
  return followed.category === said ? answer : followed;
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
    const answered = (answer: Answer | null): Outcome => ({
      kind: 'answered',
      answer,
      likeliest: reading ? likeliestFirst(reading) : [],
    });
    if (system) {
      try {
        const answer = parseAnswer(await withinLimit(clock, system.classify(note.text)));
        return answered(reading ? followOwnerAfterSystem(answer, reading, examples) : answer);
      } catch (failure) {
        const lastTry = note.sortFailures + 1 >= MAX_FAILURES;
        if (failure instanceof SorterBusyError) throw failure;
        if (!lastTry && (await system.isAvailable())) throw failure;
      }
    }
    if (!builtIn || !reading) return { kind: 'failed' };
    const answer = await weighSchedule(answerOf(reading), note, builtIn);
    return answered(followOwner(answer, reading.vector, examples));
  } catch (failure) {
    if (failure instanceof SorterBusyError) throw failure;
    return { kind: 'failed' };
  }
}
