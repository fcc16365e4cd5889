import { randomUUID } from 'node:crypto';

/** The admin's login to a database that is not there yet, on the server of `with-couchdb.sh`. */
export function newDatabase() {
  const { COUCHDB_URL, COUCHDB_USER = '', COUCHDB_PASSWORD = '' } = process.env;
  if (!COUCHDB_URL) throw new Error('Run this with `npm run test:couchdb`.');
  const url = `${COUCHDB_URL}/test-${randomUUID()}`;
  return { url, username: COUCHDB_USER, password: COUCHDB_PASSWORD };
}

/** A request as the admin. */
export async function asAdmin(url: string, method: string, json?: unknown) {
  const { username, password } = newDatabase();
  const headers = {
    Authorization: `Basic ${btoa(`${username}:${password}`)}`,
    'Content-Type': 'application/json',
  };
  const response = await fetch(url, { method, headers, body: JSON.stringify(json) });
  if (!response.ok) throw new Error(`${method} ${url}: ${await response.text()}`);
  return response.json();
}
