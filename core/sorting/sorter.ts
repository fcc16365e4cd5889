import * as z from 'zod/mini';
import { category, confidence } from '../model/field-schemas';

const answerSchema = z.object({ category, confidence });

export type Answer = Readonly<z.infer<typeof answerSchema>>;

/** A call that takes longer than this has failed. */
export const SLOW_CALL_MS = 10_000;

/** A model on this device. Nothing is sent anywhere. */
export interface Sorter {
  isAvailable(): Promise<boolean>;
  /** A sentence for the user, or null if nothing is wrong. */
  whyUnavailable?(): Promise<string | null>;
  /** Resolves to an `Answer`, if the model keeps to its form. Rejects if it refuses or fails. */
  classify(text: string): Promise<unknown>;
}

/** The system is holding the model back for now. This is no fault of the note's. */
export class SorterBusyError extends Error {
  override readonly name = 'SorterBusyError';
}

/** Null for a reply that does not parse. */
export function parseAnswer(reply: unknown): Answer | null {
  return answerSchema.safeParse(reply).data ?? null;
}
