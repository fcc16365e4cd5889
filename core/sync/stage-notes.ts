import type { Db } from '../store/store';
import { NO_BASE, readBases } from './bases';
import { readLocalNotes } from './local-notes';
import { sameState, stampState } from './merge/stamp';
import { writeFiles, type CloudFile } from './photo-files';
import type { Push } from './push';
import { FORMAT, type NoteBase, type NoteRecord } from './record';
import type { Session } from './session';

/** The records of those notes that differ from the cloud's. Their new photos are listed to go. */
export async function stageNotes(tx: Db, session: Session, ids: string[]): Promise<Push[]> {
  const { device, clock, newId } = session;
  const bases = await readBases<NoteBase>(tx, ids);
  const files: CloudFile[] = [];
  const pushes: Push[] = [];

  for (const [id, local] of await readLocalNotes(tx, ids)) {
    const { version, behind, record: base, sentStamp } = bases.get(id) ?? NO_BASE;
    const last = base?.seen[device] ?? 0;
    // An unanswered push may still arrive, and only a later one can take it back.
    const unchanged = !!base && (sentStamp ?? last) === last && sameState(local, base);
    if (unchanged && !behind) continue;
    const photos = local.note?.photos ?? [];
    for (const photo of photos.filter(({ file }) => file === '')) {
      photo.file = newId();
      files.push({ noteId: id, state: 'upload', photo });
    }
    // The time keeps stamps apart where a restored phone shares its name with the original.
    const next = Math.max(last + 1, (sentStamp ?? 0) + 1, clock.now().getTime());
    // A version that only refills the cloud stays the ancestor of those that came from it.
    const stamp = unchanged ? last : next;
    const seen = { ...base?.seen, [device]: stamp };
    const record: NoteRecord = { format: FORMAT, seen, ...stampState(local, base, stamp) };
    const body = JSON.stringify(record);
    pushes.push({ kind: 'note', id, version, body, queuedAs: id, stamp, sent: body, photos });
  }
  await writeFiles(tx, files);
  return pushes;
}
