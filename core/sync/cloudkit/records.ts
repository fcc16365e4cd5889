import { RECORD_KINDS, type RecordKind, type RemoteRecord } from '../remote';
import type { CloudRecord } from './bridge';

export const RECORD_TYPES = { note: 'Note', tag: 'Tag', photo: 'Photo' } as const;

/** A name is unique across a zone's types, and may not start with an underscore. */
export function recordName({ kind, id }: { kind: RecordKind | 'photo'; id: string }): string {
  return `${kind}-${id}`;
}

/** The time tells a record from one of the same name and tag in a zone that has been removed. */
export function versionOf({ changeTag, createdAt }: CloudRecord): string {
  return `${changeTag}@${createdAt}`;
}

/** Null for a photo, and for any type that a later version of the app adds. */
export function toRemoteRecord(record: CloudRecord): RemoteRecord | null {
  const kind = RECORD_KINDS.find((one) => record.name.startsWith(`${one}-`));
  if (!kind) return null;
  const id = record.name.slice(kind.length + 1);
  return { kind, id, version: versionOf(record), body: record.body };
}
