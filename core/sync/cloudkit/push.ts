import type { OutgoingRecord, PushOutcome } from '../remote';
import { inBatches } from './batches';
import { failed, REPLIES, type CloudKitBridge, type FetchedRecord } from './bridge';
import { succeeded } from './failures';
import { RECORD_TYPES, recordName, toRemoteRecord, versionOf } from './records';

/** Room for a record's name and system fields. */
const RECORD_OVERHEAD = 2000;

/** UTF-8 takes at most three bytes for each unit of a string. */
const mostBytes = ({ body }: OutgoingRecord): number => RECORD_OVERHEAD + body.length * 3;

type Found = Map<OutgoingRecord, FetchedRecord>;

/**
 * Saves each record if the server still has the version that it was based on.
 *
 * CloudKit saves only over a record's system fields, an archive of a kilobyte or more. They are
 * fetched just before the save, so that the device keeps only a short version for each note.
 */
export async function pushRecords(
  bridge: CloudKitBridge,
  records: readonly OutgoingRecord[],
  beforeSave: () => Promise<void>,
): Promise<PushOutcome[]> {
  const known = records.filter(({ version }) => version !== null);
  const held = await lookUp(bridge, known, false);
  const upToDate = records.filter((record) => {
    const found = held.get(record);
    return record.version === (found ? versionOf(found) : null);
  });

  const outcomes = new Map<OutgoingRecord, PushOutcome>();
  await inBatches(upToDate, {
    bytesOf: mostBytes,
    async send(batch) {
      await beforeSave();
      const toSave = batch.map((record) => ({
        type: RECORD_TYPES[record.kind],
        name: recordName(record),
        body: record.body,
        systemFields: held.get(record)?.systemFields,
      }));
      return REPLIES.save.parse(await bridge.saveRecords(toSave));
    },
    read(record, result) {
      if (failed(result, 'limitExceeded', 'invalidArguments')) {
        outcomes.set(record, { outcome: 'refused' });
      } else if (!failed(result, 'serverRecordChanged', 'unknownItem')) {
        outcomes.set(record, { outcome: 'saved', version: versionOf(succeeded(result)) });
      }
    },
  });

  const inConflict = records.filter((record) => !outcomes.has(record));
  const theirs = await lookUp(bridge, inConflict, true);
  return records.map((record) => {
    const found = theirs.get(record);
    const current = found ? toRemoteRecord(found) : null;
    return outcomes.get(record) ?? { outcome: 'conflict', current };
  });
}

async function lookUp(
  bridge: CloudKitBridge,
  records: readonly OutgoingRecord[],
  withBodies: boolean,
): Promise<Found> {
  const found: Found = new Map();
  await inBatches(records, {
    bytesOf: () => RECORD_OVERHEAD,
    send: async (batch) =>
      REPLIES.fetch.parse(await bridge.fetchRecords(batch.map(recordName), withBodies)),
    read(record, result) {
      if (!failed(result, 'unknownItem')) found.set(record, succeeded(result));
    },
  });
  return found;
}
