import { endEdit } from '../notes/edit-text';
import type { Db } from '../store/store';
import { markBehind, NO_BASE, readBases, writeBases, type Base, type NewBase } from './bases';
import { hold } from './held';
import { readLocalNotes, type LocalNote } from './local-notes';
import { descendsFrom, joinSeen } from './merge/compare';
import { mergeNote } from './merge/merge-note';
import { sameState } from './merge/stamp';
import { dequeue, enqueue } from './outbox';
import { releaseFiles, uploadAgain, writeFiles, type CloudFile } from './photo-files';
import type { NoteBase, NoteRecord, Pulled, SyncedPhoto } from './record';
import type { Session } from './session';
import { writeMerged, type NoteMerge } from './write-merged';

/** A merge would change the text under the caret, and the next key would make a conflict copy. */
export const TYPING_MS = 10_000;

function isBeingTyped(local: LocalNote | undefined, now: Date): boolean {
  const row = local?.row;
  return !!row && row.editedFrom !== null && now.getTime() - Date.parse(row.updatedAt) < TYPING_MS;
}

/** The last synced version: a push that was never answered, if the cloud did save it. */
function lastSynced(base: Base<NoteBase>, remote: NoteRecord, device: string): NoteBase | null {
  return base.sent && remote.seen[device] === base.sentStamp ? base.sent : base.record;
}

function filesOf({ id, local, merged }: NoteMerge, named: readonly SyncedPhoto[]): CloudFile[] {
  return named.map((photo) => {
    const isIt = (other: { id: string }): boolean => other.id === photo.id;
    const lacking = merged.note?.photos.some(isIt) && !local?.row?.photos.some(isIt);
    return { noteId: id, photo, state: lacking ? 'download' : 'done' };
  });
}

/**
 * An edit that was left open ends before another device's text arrives. Otherwise that text would
 * pass for typed here: clearing the editor would undo it, and leaving would retag the note by it.
 */
async function endPausedEdits(
  tx: Db,
  session: Session,
  pulled: readonly Pulled<NoteRecord>[],
  locals: Map<string, LocalNote>,
): Promise<void> {
  for (const { id, record } of pulled) {
    const local = locals.get(id);
    if (!local?.row || local.row.editedFrom === null || record.note?.text === local.row.text)
      continue;
    if (isBeingTyped(local, session.clock.now())) continue;
    await endEdit(tx, session, local.row);
    for (const ended of await readLocalNotes(tx, [id])) locals.set(...ended);
  }
}

export async function receiveNotes(
  tx: Db,
  session: Session,
  pulled: readonly Pulled<NoteRecord>[],
): Promise<void> {
  const ids = pulled.map(({ id }) => id);
  const [bases, locals] = [await readBases<NoteBase>(tx, ids), await readLocalNotes(tx, ids)];
  await endPausedEdits(tx, session, pulled, locals);
  const [held, outdated]: [Pulled<NoteRecord>[], Pulled<NoteRecord>[]] = [[], []];
  const [settled, toSend]: [string[], string[]] = [[], []];
  const merges: NoteMerge[] = [];
  const newBases: NewBase[] = [];
  const files: CloudFile[] = [];
  const named = new Map<string, SyncedPhoto[]>();

  for (const item of pulled) {
    const { id, version, record: remote } = item;
    const local = locals.get(id);
    const last = lastSynced(bases.get(id) ?? NO_BASE, remote, session.device);
    // Only a cloud that was replaced or rolled back has versions that do not follow from ours.
    const follows = !last || descendsFrom(remote.seen, last.seen);
    if (!follows && local && descendsFrom(last.seen, remote.seen)) {
      outdated.push(item);
      toSend.push(id);
    } else if (isBeingTyped(local, session.clock.now())) {
      held.push(item);
      session.leftOut.add('typing');
    } else {
      const merged = local ? mergeNote(last, local, remote) : { ...remote, copy: null };
      const merge = { id, local, merged };
      const photos = remote.note?.photos ?? [];
      // An erased note's words do not come back into the database by way of its base.
      const note = merged.note || !remote.note ? remote.note : undefined;
      const seen = follows ? remote.seen : joinSeen(remote.seen, last.seen);
      merges.push(merge);
      newBases.push({ id, version, behind: !follows, record: { ...remote, seen, note } });
      files.push(...filesOf(merge, photos));
      if (local) named.set(id, photos);
      (follows && sameState(merged, remote) ? settled : toSend).push(id);
    }
  }

  await writeMerged(tx, session, merges);
  await writeBases(tx, newBases);
  await releaseFiles(tx, named);
  await writeFiles(tx, files);
  await markBehind(tx, outdated);
  await uploadAgain(
    tx,
    outdated.map(({ id }) => id),
  );
  await hold(tx, held);
  await dequeue(tx, 'note', settled);
  await enqueue(tx, 'note', toSend);
}
