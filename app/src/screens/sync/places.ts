import type { SyncTarget } from '@notesort/core';
import Cloud from 'lucide-react-native/icons/cloud';
import Server from 'lucide-react-native/icons/server';

export type Place = SyncTarget['kind'];

export const PLACES = {
  icloud: { label: 'iCloud', detail: 'For iPhone and iPad. No login is needed.', glyph: Cloud },
  couchdb: {
    label: 'Your own CouchDB',
    detail: 'Also reaches Android, browsers and the command line',
    glyph: Server,
  },
} as const;

/** "iCloud", or the address of the database. */
export function placeOf(target: SyncTarget): string {
  return target.kind === 'icloud' ? PLACES.icloud.label : target.url;
}
