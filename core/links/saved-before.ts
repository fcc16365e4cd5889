import { sql } from 'drizzle-orm';
import { partsOf, type AddressParts } from '../model/address';
import type { Note } from '../model/note';
import { notesById } from '../store/read-notes';
import type { Db } from '../store/store';

const STARTS = ['http://', 'https://', 'http://www.', 'https://www.'];
const TRACKING = /^(?:utm_\w+|fbclid|gclid|igshid|mc_[ce]id)=/;
/** Some sites keep the name of the page after the `#`. */
const ROUTE = /^#.*\//;

const stemOf = ({ host, path }: AddressParts): string => host + path.replace(/\/$/, '');

/** The same for two addresses that differ only in spelling, tracking or the place on the page. */
function pageKey(parts: AddressParts): string {
  const query = parts.query.split('&').filter((pair) => !TRACKING.test(pair));
  return `${stemOf(parts)}?${query.join('&')}${ROUTE.test(parts.fragment) ? parts.fragment : ''}`;
}

/** The first note, not deleted, that links to the same page. */
export async function firstSavedWith(db: Db, url: string): Promise<Note | null> {
  const wanted = partsOf(url);
  if (!wanted) return null;
  const starts = JSON.stringify(STARTS.map((start) => start + stemOf(wanted)));
  const alike = await db.values<[string, string]>(
    sql`SELECT notes.id, url FROM json_each(${starts}) CROSS JOIN notes
      WHERE url >= value COLLATE NOCASE AND url < value || '~' COLLATE NOCASE
      AND deletedAt IS NULL ORDER BY createdAt, seq`,
  );
  const key = pageKey(wanted);
  const same = alike.find(([, saved]) => {
    const parts = partsOf(saved);
    return parts !== null && pageKey(parts) === key;
  });
  return same ? ((await notesById(db, [same[0]]))[0] ?? null) : null;
}
