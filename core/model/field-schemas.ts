import * as z from 'zod/mini';
import { CATEGORIES } from './category';
import { FIRST_DAY, LAST_DAY, MAX_INTERVAL } from './due';
import { MAX_TEXT_LENGTH } from './note-text';

// What a backup, another device or a model may say of a note. The ranges leave room to count days
// in both directions, since a year of more or fewer than four digits would no longer sort as text.

const dayWithin = (first: string, last: string): z.ZodMiniISODate =>
  z.iso.date().check(z.refine((day) => day >= first && day <= last));

export const id = z.string().check(z.regex(/^[\w-]{1,64}$/));
export const day = dayWithin('1000-01-01', '8999-12-31');
export const dueDay = dayWithin(FIRST_DAY, LAST_DAY);
export const localTime = z.iso.datetime({ local: true }).check(z.regex(/^[1-8]/));
export const weekday = z.int().check(z.gte(0), z.lte(6));
export const interval = z.int().check(z.gte(1), z.lte(MAX_INTERVAL));
export const category = z.enum(CATEGORIES);
export const categorySource = z.enum(['model', 'user', 'none']);
export const confidence = z.number().check(z.gte(0), z.lte(1));
export const dueSource = z.enum(['none', 'text', 'user']);
export const guesses = z.readonly(z.array(category).check(z.maxLength(CATEGORIES.length)));
/** It comes from the text, where a character may take two units, and may have gained a scheme. */
export const webAddress = z
  .string()
  .check(z.regex(/^https?:\/\//i), z.maxLength(3 * MAX_TEXT_LENGTH));
