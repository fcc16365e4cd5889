import * as z from 'zod/mini';
import type { Clock } from '../../time/clock';
import { MINUTE_MS } from '../../time/durations';
import { SLOW_CALL_MS, SorterBusyError, type Sorter } from '../sorter';
import { INSTRUCTIONS, promptFor, roomIn } from './prompt';

/** The Swift module in `app/modules/apple-sorter`. It decides nothing. */
export interface AppleBridge {
  /** `{ availability, contextSize }` */
  status(): Promise<unknown>;
  /** `{ category, confidence }`, or `{ error }` with the name of Apple's error case. */
  classify(instructions: string, prompt: string, timeoutMs: number): Promise<unknown>;
}

const statusSchema = z.catch(z.object({ availability: z.string(), contextSize: z.number() }), {
  availability: 'unknown',
  contextSize: 0,
});
const errorSchema = z.object({ error: z.string() });

const WHY_UNAVAILABLE: Readonly<Record<string, string>> = {
  systemTooOld: 'Apple’s model needs iOS 26 or later.',
  deviceNotEligible: 'This device does not support Apple Intelligence.',
  appleIntelligenceNotEnabled: 'Apple Intelligence is turned off in the Settings app.',
  modelNotReady: 'Apple’s model is still downloading.',
};

/** Errors by their names in iOS 26 and 27. Any other, such as a refusal, is a failed call. */
const ERROR_MEANINGS: Readonly<Record<string, 'busy' | 'gone' | 'too-long' | 'no-answer'>> = {
  rateLimited: 'busy',
  concurrentRequests: 'busy',
  assetsUnavailable: 'gone',
  exceededContextWindowSize: 'too-long',
  contextSizeExceeded: 'too-long',
  decodingFailure: 'no-answer',
  ParsingError: 'no-answer',
  unsupportedLanguageOrLocale: 'no-answer',
};

/** A model can lose its files while it still calls itself available. It is left alone this long. */
const GONE_MS = 10 * MINUTE_MS;

export function createAppleSorter(
  bridge: AppleBridge,
  clock: Clock,
  inForeground: () => boolean,
): Sorter {
  let goneUntil = 0;

  async function whyUnavailable(): Promise<string | null> {
    const { availability } = statusSchema.parse(await bridge.status());
    const reason = clock.now().getTime() < goneUntil ? 'modelNotReady' : availability;
    if (reason === 'available') return null;
    return WHY_UNAVAILABLE[reason] ?? 'Apple’s model is not available.';
  }

  async function respond(text: string, room: number, mayShorten: boolean): Promise<unknown> {
    const reply = await bridge.classify(INSTRUCTIONS, promptFor(text, room), SLOW_CALL_MS);
    const error = errorSchema.safeParse(reply).data?.error;
    if (error === undefined) return reply;
    const meaning = ERROR_MEANINGS[error];
    if (meaning === 'no-answer') return null;
    if (meaning === 'too-long' && mayShorten) return respond(text, Math.ceil(room / 4), false);
    if (meaning === 'gone') goneUntil = clock.now().getTime() + GONE_MS;
    // In the background, a rate limit has been seen to arrive as a guardrail violation.
    if (meaning === 'busy' || !inForeground()) throw new SorterBusyError(error);
    throw new Error(`Apple’s model gave no answer: ${error}`);
  }

  return {
    whyUnavailable,
    // iOS rations the model in the background, so the built-in one answers there.
    isAvailable: async () => inForeground() && (await whyUnavailable()) === null,
    classify: async (text) =>
      respond(text, roomIn(statusSchema.parse(await bridge.status()).contextSize), true),
  };
}
