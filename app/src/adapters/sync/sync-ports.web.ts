import type { SyncPorts } from '@notesort/core';

const KEY = 'notesort.sync-password';

/** A page has no secure store. Local storage is apart from the database, and so from backups. */
export const syncPorts: SyncPorts = {
  syncPassword: {
    read: async () => localStorage.getItem(KEY),
    write: async (password) => localStorage.setItem(KEY, password),
    remove: async () => localStorage.removeItem(KEY),
  },
};
