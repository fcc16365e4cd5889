import type { CloudKitBridge, ErrorCode, Failure, RecordToSave } from '../bridge';

// CloudKit as Apple documents it, behind the Swift module's interface. The limits and errors are
// from the pages of CKError.Code, CKRecord.ID and CKDatabase, and from "Data Size Limits" in the
// CloudKit Web Services Reference. It shows that the adapter follows those pages, not the service.

interface Stored {
  readonly type: string;
  readonly changeTag: string;
  readonly createdAt: number;
  readonly body: string;
  readonly asset?: Uint8Array | undefined;
}

interface Zone {
  readonly id: number;
  /** In the order of their last change. */
  readonly records: Map<string, Stored>;
  changes: number;
}

interface Database {
  zone?: Zone | undefined;
  whyNoZone: Failure;
}

const fail = (error: ErrorCode, more: Partial<Failure> = {}): Failure => ({ ...more, error });
const DONE = { done: true } as const;
const sizeOf = ({ body, asset }: Pick<Stored, 'body' | 'asset'>) =>
  Buffer.byteLength(body) + (asset?.length ?? 0);
const sum = (records: Iterable<Pick<Stored, 'body' | 'asset'>>) =>
  [...records].reduce((total, record) => total + sizeOf(record), 0);

function checkName(name: string) {
  if (!/^(?!_)[ -~]{1,255}$/.test(name)) throw new Error(`CKRecord.ID raises for "${name}".`);
}

export function createFakeCloudKit() {
  const limits = {
    items: 400,
    requestBytes: 2_000_000,
    recordBytes: 1_000_000,
    assetBytes: 50_000_000,
    /** The server may give fewer changes than were asked for. */
    page: 150,
    quotaBytes: Infinity,
  };
  const databases = new Map<string, Database>();
  let [serial, tokenEra] = [0, 0];

  function databaseOf(account: string): Database {
    if (!databases.has(account)) databases.set(account, { whyNoZone: fail('zoneNotFound') });
    return databases.get(account)!;
  }

  const loseZone = (account: string, whyNoZone: Failure) =>
    void Object.assign(databaseOf(account), { zone: undefined, whyNoZone });

  function save(zone: Zone, record: RecordToSave, asset?: Uint8Array) {
    const { type, name, body, systemFields } = record;
    checkName(name);
    const old = zone.records.get(name);
    if (Buffer.byteLength(body) > limits.recordBytes) return fail('limitExceeded');
    if (asset && asset.length > limits.assetBytes) return fail('limitExceeded');
    if (old && old.type !== type) return fail('invalidArguments');
    if (!old && systemFields) return fail('unknownItem');
    if (old && systemFields !== archive(name, old)) return fail('serverRecordChanged');
    const growth = sizeOf({ body, asset }) - (old ? sizeOf(old) : 0);
    if (limits.quotaBytes < Infinity && growth > 0) {
      const full = sum(zone.records.values()) + growth > limits.quotaBytes;
      if (full) return fail('quotaExceeded', { retryAfterSeconds: 300 });
    }
    const createdAt = old?.createdAt ?? ++serial;
    const stored = { type, body, asset, createdAt, changeTag: (++zone.changes).toString(36) };
    zone.records.delete(name);
    zone.records.set(name, stored);
    return describe(name, stored, false);
  }

  const archive = (name: string, { changeTag }: Stored) => btoa(`${name} ${changeTag}`);
  const describe = (name: string, { changeTag, createdAt, body }: Stored, withBody: boolean) => ({
    name,
    changeTag,
    createdAt,
    body: withBody ? body : '',
  });

  function changes(zone: Zone, token: string | null, limit: number) {
    const prefix = `${zone.id}.${tokenEra}.`;
    if (token !== null && !token.startsWith(prefix)) return fail('changeTokenExpired');
    const since = token?.slice(prefix.length) ?? '0';
    const newer = [...zone.records].filter(
      ([, { changeTag }]) => parseInt(changeTag, 36) > parseInt(since, 36),
    );
    const page = newer.slice(0, Math.min(limit, limits.page));
    return {
      results: page.map(([name, stored]) => describe(name, stored, true)),
      token: prefix + (page.at(-1)?.[1].changeTag ?? since),
      more: newer.length > page.length,
    };
  }

  function addDevice(account: string | null = 'ada') {
    const device = {
      /** Null when signed out. */
      account,
      online: true,
      calls: [] as (keyof CloudKitBridge)[],
      /** Runs before each call. A failure that it returns is the reply. */
      before: undefined as ((call: keyof CloudKitBridge) => unknown) | undefined,
      /** The next such call takes effect, but its reply never arrives. */
      losesReplyTo: undefined as keyof CloudKitBridge | undefined,
    };

    async function request<Reply>(call: keyof CloudKitBridge, act: (account: string) => Reply) {
      device.calls.push(call);
      const staged = await device.before?.(call);
      if (staged instanceof Object && 'error' in staged) return staged as Failure;
      if (!device.account) return fail('notAuthenticated');
      if (!device.online) return fail('networkUnavailable');
      const reply = act(device.account);
      if (device.losesReplyTo !== call) return reply;
      device.losesReplyTo = undefined;
      return fail('serverResponseLost');
    }

    const inZone = <Reply>(call: keyof CloudKitBridge, act: (zone: Zone) => Reply) =>
      request(call, (account) => {
        const { zone, whyNoZone } = databaseOf(account);
        return zone ? act(zone) : whyNoZone;
      });

    /** A missing zone fails each item of such a request, and not the request. */
    const forEach = <Item, Result>(
      call: keyof CloudKitBridge,
      [items, bytes]: [Item[], number],
      act: (zone: Zone, item: Item) => Result,
    ) =>
      request(call, (account) => {
        if (items.length > limits.items) return fail('limitExceeded');
        if (bytes > limits.requestBytes) return fail('limitExceeded');
        const { zone, whyNoZone } = databaseOf(account);
        return { results: items.map((item) => (zone ? act(zone, item) : whyNoZone)) };
      });

    const bridge: CloudKitBridge = {
      account: () => request('account', (name) => ({ account: `_${name}` })),
      saveZone: () =>
        request('saveZone', (name) => {
          databaseOf(name).zone ??= { id: ++serial, records: new Map(), changes: 0 };
          return DONE;
        }),
      deleteZone: () =>
        inZone('deleteZone', () => loseZone(device.account!, fail('zoneNotFound')) ?? DONE),
      changes: (token, limit) =>
        inZone('changes', (zone) =>
          limit > limits.items ? fail('limitExceeded') : changes(zone, token, limit),
        ),
      fetchRecords: (names, withBodies) =>
        forEach('fetchRecords', [names, 0], ({ records }, name) => {
          checkName(name);
          const stored = records.get(name);
          if (!stored) return fail('unknownItem');
          return { ...describe(name, stored, withBodies), systemFields: archive(name, stored) };
        }),
      saveRecords: (records) =>
        forEach('saveRecords', [records, sum(records)], (zone, record) => save(zone, record)),
      deleteRecord: (name) =>
        inZone('deleteRecord', ({ records }) =>
          records.delete(name) ? DONE : fail('unknownItem'),
        ),
      saveAsset: (type, name, bytes) =>
        inZone('saveAsset', (zone) => {
          const result = save(zone, { type, name, body: '' }, Uint8Array.from(bytes));
          return 'error' in result ? result : DONE;
        }),
      fetchAsset: (name) =>
        inZone('fetchAsset', ({ records }) => {
          const asset = records.get(name)?.asset;
          return asset ? { bytes: asset.slice() } : fail('unknownItem');
        }),
    };
    return Object.assign(device, { bridge });
  }

  return {
    limits,
    addDevice,
    /** Undefined if the account has no zone. */
    records: (account = 'ada') => databaseOf(account).zone?.records,
    expireTokens: () => void tokenEra++,
    /** The user deletes the app's data in the iCloud settings. */
    purge: (account = 'ada') => loseZone(account, fail('userDeletedZone')),
    resetEncryption: (account = 'ada') =>
      loseZone(account, fail('zoneNotFound', { keysReset: true })),
  };
}
