import { CATEGORIES, type Category } from '../model/category';
import { UserError } from '../model/user-error';
import { loadModel, type BuiltInModel, type Reading } from './built-in/model';
import type { Answer } from './sorter';

export interface BuiltInPorts {
  /** The bytes of `built-in/weights.bin`, however this client ships them. */
  readonly loadWeights: () => Promise<Uint8Array>;
  readonly pause: () => Promise<void>;
  readonly report: (problem: unknown) => void;
}

/** Loads the built-in model when it is first needed. One that cannot load is null. */
export interface ModelLoader {
  get(): Promise<BuiltInModel | null>;
  /** Whether anything has asked for it yet. */
  isWanted(): boolean;
  /** Lets the next `get` try again if the last one failed. */
  forgetFailure(): void;
}

export function createModelLoader({ loadWeights, pause, report }: BuiltInPorts): ModelLoader {
  let loading: Promise<BuiltInModel | null> | undefined;
  let failed = false;

  async function load(): Promise<BuiltInModel | null> {
    try {
      return await loadModel(await loadWeights(), pause);
    } catch (problem) {
      failed = true;
      report(
        new UserError('no-model', 'The built-in sorter could not be loaded.', { cause: problem }),
      );
      return null;
    }
  }

  return {
    get: () => (loading ??= load()),
    isWanted: () => loading !== undefined,
    forgetFailure() {
      if (failed) loading = undefined;
      failed = false;
    },
  };
}

export function likeliestFirst({ scores }: Reading): Category[] {
  return [...CATEGORIES].sort((a, b) => scores[b] - scores[a]);
}

export function answerOf(reading: Reading): Answer {
  const [category = 'unclassified'] = likeliestFirst(reading);
  return { category, confidence: reading.scores[category] };
}
