import { fromBase64 } from '@exodus/bytes/base64.js';
import * as z from 'zod/mini';
import { UserError } from '../../model/user-error';
import type { SourceFile } from '../import-source';
import type { SourceStage } from '../import/stage';
import { notABackup } from '../not-a-backup';
import { checkVersion, noteRecord, parseRecord, photoRecord, tagRecord } from '../records';
import { jsonMembers } from './json-members';

const photoWithData = z.extend(photoRecord, {
  data: z.nullish(z.string()),
  storedAs: z.catch(z.optional(z.string()), undefined),
});

/** Compiled on first use, which makes checking a note several times quicker. */
let quickNoteRecord: typeof noteRecord | undefined;

/** Whatever the order of its keys, a backup opens with one of these. */
export function looksLikeJsonBackup(head: string): boolean {
  return /^\s*\{\s*"(?:version|exportedAt|notes)"\s*:/.test(head);
}

function decodePhoto(data: string, where: string): Uint8Array {
  try {
    return fromBase64(data);
  } catch (cause) {
    throw notABackup(`the data of ${where} is damaged`, cause);
  }
}

async function stageItem(list: string, value: unknown, at: number, to: SourceStage): Promise<void> {
  if (list === 'notes') {
    quickNoteRecord ??= z.compile(noteRecord);
    await to.note(parseRecord(quickNoteRecord, value, `note ${at}`));
  }
  if (list === 'tags') to.tag(parseRecord(tagRecord, value, `tag ${at}`));
  if (list === 'photos') {
    const { data, ...photo } = parseRecord(photoWithData, value, `photo ${at}`);
    await to.photo(photo, async () => (data ? decodePhoto(data, `photo ${at}`) : null));
  }
}

export async function readJsonBackup(file: SourceFile, stage: SourceStage): Promise<void> {
  const lengths = new Map<string, number>();
  let version: unknown;
  // The version may come last, and a newer one explains any record that is not understood.
  let problem: UserError | undefined;

  for await (const member of jsonMembers(file)) {
    const { key } = member;
    if (member.kind === 'list') lengths.set(key, 0);
    else if (member.kind === 'value') {
      if (key === 'version') checkVersion((version = member.value));
      if (key === 'tags' || key === 'photos') problem ??= notABackup(`“${key}” is not a list`);
    } else if (!problem) {
      const at = (lengths.get(key) ?? 0) + 1;
      lengths.set(key, at);
      try {
        await stageItem(key, member.value, at, stage);
      } catch (failure) {
        if (!(failure instanceof UserError)) throw failure;
        problem = failure;
      }
    }
    if (problem && version !== undefined) throw problem;
  }
  if (!lengths.has('notes')) throw notABackup('it has no list of notes');
  checkVersion(version);
}
