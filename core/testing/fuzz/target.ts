import type fc from 'fast-check';

/** What came of one input. A refusal in words is as good an outcome as a result. */
export interface Outcome {
  readonly accepted: boolean;
  /** Each stored note earns the input more time. */
  readonly notes?: number;
}

/** A parser to try, with the inputs that its own grammar suggests. */
export interface Target {
  /** Valid inputs, or nearly so. */
  readonly valid: fc.Arbitrary<string>;
  /** Marks and words that mean something to it. */
  readonly pieces: readonly string[];
  /** How many characters an input is grown to. */
  readonly size: number;
  /** The processor time that one input may take. */
  readonly budgetMs: number;
  /** How many inputs make a quick round. */
  readonly runs: number;
  /** Throws if the input shows a fault. */
  check(input: string): Outcome | Promise<Outcome>;
}
