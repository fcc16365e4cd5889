import type { Db } from '../store/store';
import { markBehind } from './bases';
import { heldAmong } from './held';
import { uploadPhotos } from './move-photos';
import { dequeue, lastWaiting } from './outbox';
import { releaseFiles, uploadAgain } from './photo-files';
import type { Push } from './push';
import { IN_LIST, queryList } from './query-list';
import { receive } from './receive';
import type { PushOutcome, RecordKind, RemoteRecord } from './remote';
import { BATCH, QUIET, type Session } from './session';
import { stageNotes } from './stage-notes';
import { stageTags, tagRecordId } from './tag-records';

/** A record that loses this many races in a row waits for the next sync. */
const MAX_PASSES = 4;

type Entry = [seq: number, kind: RecordKind, id: string];

interface Batch {
  readonly pushes: readonly Push[];
  readonly seqOf: (push: Push) => number;
  readonly last: number;
}

/** Notes down what is about to be sent, so that a lost answer is no conflict with oneself. */
async function stage(tx: Db, session: Session, after: number, until: number): Promise<Batch> {
  const entries = (await tx.driver.query(
    `SELECT seq, kind, id FROM sync_outbox WHERE seq > ? AND seq <= ? ORDER BY seq LIMIT ${BATCH}`,
    [after, until],
  )) as Entry[];
  const recordId = ([, kind, id]: Entry): string => (kind === 'tag' ? tagRecordId(id) : id);
  const held = await heldAmong(tx, entries.map(recordId));
  const free = entries.filter((entry) => !held.has(recordId(entry)));
  const idsOf = (wanted: RecordKind): string[] =>
    free.filter(([, kind]) => kind === wanted).map(([, , id]) => id);
  const pushes = [
    ...(await stageNotes(tx, session, idsOf('note'))),
    ...(await stageTags(tx, session, idsOf('tag'))),
  ];

  await tx.driver.runEach(
    `INSERT INTO sync_bases (id, behind, sentStamp, sent) VALUES (?, 1, ?, ?)
     ON CONFLICT DO UPDATE SET sentStamp = excluded.sentStamp, sent = excluded.sent`,
    pushes.map(({ id, stamp, sent }) => [id, stamp, sent]),
  );
  for (const kind of ['note', 'tag'] as const) {
    const going = new Set(pushes.filter((p) => p.kind === kind).map(({ queuedAs }) => queuedAs));
    const unchanged = idsOf(kind).filter((id) => !going.has(id));
    await dequeue(tx, kind, unchanged);
  }
  const seqs = new Map(entries.map(([seq, kind, id]) => [kind + id, seq]));
  return {
    pushes,
    seqOf: ({ kind, queuedAs }) => seqs.get(kind + queuedAs) ?? 0,
    last: entries.at(-1)?.[0] ?? until,
  };
}

async function settle(
  tx: Db,
  session: Session,
  { pushes, seqOf }: Batch,
  outcomes: readonly PushOutcome[],
): Promise<void> {
  const saved: Push[] = [];
  const theirs: RemoteRecord[] = [];
  const missing: string[] = [];
  pushes.forEach((push, at) => {
    const answer = outcomes[at];
    if (answer?.outcome === 'saved') saved.push({ ...push, version: answer.version });
    else if (answer?.outcome !== 'conflict') session.leftOut.add('refused');
    else if (answer.current) theirs.push(answer.current);
    else missing.push(push.id);
  });
  await tx.driver.runEach(
    `UPDATE sync_bases SET version = ?, behind = 0, record = sent, sent = NULL, sentStamp = NULL
     WHERE id = ? AND sentStamp = ?`,
    saved.map(({ version, id, stamp }) => [version, id, stamp]),
  );
  await queryList(tx, `DELETE FROM sync_outbox WHERE seq ${IN_LIST}`, saved.map(seqOf));
  await releaseFiles(tx, new Map(saved.map(({ id, photos }) => [id, photos])));
  await markBehind(
    tx,
    missing.map((id) => ({ id, version: null })),
  );
  await uploadAgain(tx, missing);
  if (theirs.length > 0) await receive(tx, session, theirs);
}

/** Sends what waits now. Returns whether any of it met a conflict, and was merged. */
async function sendOnce(session: Session): Promise<boolean> {
  const { store, remote } = session;
  const until = await store.read(lastWaiting);
  let conflicts = false;
  for (let after = 0; after < until; await session.pause()) {
    const batch = await store.write((tx) => stage(tx, session, after, until), QUIET);
    after = batch.last;
    if (batch.pushes.length === 0) continue;
    await uploadPhotos(session);
    await session.checkAccount();
    const outcomes = await remote.push(
      batch.pushes.map(({ kind, id, version, body }) => ({ kind, id, version, body })),
    );
    await store.write((tx) => settle(tx, session, batch, outcomes));
    conflicts ||= outcomes.some(({ outcome }) => outcome === 'conflict');
  }
  return conflicts;
}

export async function pushChanges(session: Session): Promise<void> {
  for (let pass = 1; (await sendOnce(session)) && pass < MAX_PASSES;) pass++;
}
