import * as z from 'zod/mini';

/** The cases of `CKError.Code` that the bridge names. It gives any other as its number. */
export type ErrorCode =
  | 'accountTemporarilyUnavailable'
  | 'changeTokenExpired'
  | 'invalidArguments'
  | 'limitExceeded'
  | 'managedAccountRestricted'
  | 'networkFailure'
  | 'networkUnavailable'
  | 'notAuthenticated'
  | 'quotaExceeded'
  | 'requestRateLimited'
  | 'serverRecordChanged'
  | 'serverResponseLost'
  | 'serviceUnavailable'
  | 'unknownItem'
  | 'userDeletedZone'
  | 'zoneBusy'
  | 'zoneNotFound';

const failure = z.object({
  error: z.string(),
  retryAfterSeconds: z.optional(z.number()),
  /** With `zoneNotFound`: the zone went because the account's encryption was reset. */
  keysReset: z.optional(z.boolean()),
});
export type Failure = z.infer<typeof failure>;

const record = z.object({
  name: z.string(),
  changeTag: z.string(),
  /** Milliseconds, by the server's clock. */
  createdAt: z.number(),
  /** Empty if the record has none, or it was not asked for. */
  body: z.string(),
});
export type CloudRecord = z.infer<typeof record>;

/** `systemFields` is CloudKit's archive of a record's identity, which a save over it needs. */
const fetched = z.extend(record, { systemFields: z.string() });
export type FetchedRecord = z.infer<typeof fetched>;

const orFailure = <Reply extends z.ZodMiniType>(
  reply: Reply,
): z.ZodMiniUnion<readonly [typeof failure, Reply]> => z.union([failure, reply]);

/** What each call resolves to. `results` has one entry for each record asked for, in order. */
export const REPLIES = {
  account: orFailure(z.object({ account: z.string() })),
  changes: orFailure(
    z.object({ results: z.array(orFailure(record)), token: z.string(), more: z.boolean() }),
  ),
  fetch: orFailure(z.object({ results: z.array(orFailure(fetched)) })),
  save: orFailure(z.object({ results: z.array(orFailure(record)) })),
  asset: orFailure(z.object({ bytes: z.instanceof(Uint8Array) })),
  done: orFailure(z.object({ done: z.literal(true) })),
};
type Reply<Call extends keyof typeof REPLIES> = Promise<z.infer<(typeof REPLIES)[Call]>>;

export interface RecordToSave {
  readonly type: string;
  readonly name: string;
  readonly body: string;
  /** Of the version to replace. Absent for a new record. */
  readonly systemFields?: string | undefined;
}

/** The Swift module, `app/modules/cloudkit-sync`: one request to the app's zone for each call. */
export interface CloudKitBridge {
  account(): Reply<'account'>;
  saveZone(): Reply<'done'>;
  deleteZone(): Reply<'done'>;
  /** Brings bodies and never assets. */
  changes(token: string | null, limit: number): Reply<'changes'>;
  fetchRecords(names: string[], withBodies: boolean): Reply<'fetch'>;
  /** Each record succeeds or fails alone, and only if the server's is unchanged. */
  saveRecords(records: RecordToSave[]): Reply<'save'>;
  deleteRecord(name: string): Reply<'done'>;
  saveAsset(type: string, name: string, bytes: Uint8Array): Reply<'done'>;
  fetchAsset(name: string): Reply<'asset'>;
}

/** Whether a reply is a failure with one of these codes. */
export function failed(reply: object, ...codes: ErrorCode[]): boolean {
  return 'error' in reply && codes.some((code) => code === reply.error);
}
