import type { Context } from '../store/context';
import { readDeviceValue, writeDeviceValue } from '../store/device-values';
import type { Db } from '../store/store';

const KEY = 'draft';

/** What stands in the capture field. It survives closing the app. */
export interface Draft {
  get(): Promise<string>;
  /** Cheap enough for every key: it wakes no job and no live query. */
  save(text: string): Promise<void>;
}

export function clearDraft(tx: Db): Promise<void> {
  return writeDeviceValue(tx, KEY, '');
}

export function createDraft({ store }: Context): Draft {
  return {
    async get() {
      const text = await store.read((db) => readDeviceValue(db, KEY));
      return typeof text === 'string' ? text : '';
    },
    save: (text) => store.write((tx) => writeDeviceValue(tx, KEY, text), { quiet: true }),
  };
}
