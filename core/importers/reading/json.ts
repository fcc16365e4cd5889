import * as z from 'zod/mini';
import type { SourceFile } from '../../backup/import-source';
import { notABackup } from '../../backup/not-a-backup';
import { readWholeText } from './whole-text';

export const optionalText = z.nullish(z.string());
export const optionalFlag = z.nullish(z.boolean());
export const optionalTimestamp = z.nullish(z.union([z.number(), z.string()]));

export async function readJson(file: SourceFile): Promise<unknown> {
  const text = await readWholeText(file);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw notABackup(`${file.path} is not valid JSON, or is cut short`, cause);
  }
}

/** Refuses the file unless the value has this shape, and names the first field that does not. */
export function checked<Shape>(
  schema: z.ZodMiniType<Shape>,
  value: unknown,
  file: SourceFile,
): Shape {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const field = error.issues[0]?.path.join('.') || 'the top level';
  throw notABackup(`in ${file.path}, ${field} is missing or of the wrong kind`, error);
}
