import type { RecoveryPorts } from '@notesort/core';
import { randomUUID } from 'expo-crypto';
import { backupPorts } from './backup/backup-ports';
import { clock } from './clock/clock';
import { media } from './media/media';
import { pause } from './pause/pause';
import { databases } from './sql/databases';

/** The ports that the core shares with a recovery, which runs without it. */
export const storagePorts = {
  databases,
  media,
  ...backupPorts,
  clock,
  newId: randomUUID,
  pause,
} satisfies RecoveryPorts;
