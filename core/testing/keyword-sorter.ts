import type { Category } from '../model/category';
import type { Answer, Sorter } from '../sorting/sorter';

/** The first rule that matches decides. */
const RULES: readonly (readonly [Category, RegExp])[] = [
  ['waiting', /\b(waiting|awaiting|pending|lent|owes me|get back to (me|us)|hear back)\b/i],
  ['someday', /\b(some ?day|one day|bucket list|i wish|would love to|eventually)\b/i],
  ['idea', /\b(idea|what if|(app|tool|game|site|device) (that|for|where|to))\b/i],
  [
    'task',
    /^(buy|call|pay|book|send|e-?mail|fix|clean|pick up|order|renew|cancel|finish|get)\b|\b(to-?do|remind me|need to|don't forget)\b/i,
  ],
  ['journal', /\b(i (felt|feel|was|had|went|slept)|feeling|yesterday|last night|grateful)\b/i],
  ['reference', /\b(password|code|pin|address|phone|serial|size|recipe|wi-?fi)\b|\d{5}|https?:/i],
  ['knowledge', /\b(til|tip|fact|did you know|is (called|known as)|means)\b/i],
];

/** The stand-in for a model: used in tests, and as the baseline in benchmarks. */
export const keywordSorter = {
  isAvailable: async (): Promise<boolean> => true,
  async classify(text: string): Promise<Answer> {
    const rule = RULES.find(([, keywords]) => keywords.test(text.trim()));
    return rule
      ? { category: rule[0], confidence: 0.8 }
      : { category: 'unclassified', confidence: 0 };
  },
} satisfies Sorter;
