import { eq } from 'drizzle-orm';
import { deviceValues } from './schema';
import type { Db } from './store';

/** The stored value, or undefined. The caller parses it with its own schema. */
export async function readDeviceValue(db: Db, key: string): Promise<unknown> {
  const [row] = await db.select().from(deviceValues).where(eq(deviceValues.key, key));
  return row?.value;
}

export async function writeDeviceValue(tx: Db, key: string, value: unknown): Promise<void> {
  await tx
    .insert(deviceValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: deviceValues.key, set: { value } });
}
