import { createCore, explainStorageError, type Core } from '@notesort/core';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { media } from '../adapters/media/media';
import { backupPorts } from '../adapters/backup/backup-ports';
import { clock } from '../adapters/clock/clock';
import { createDeviceCalendar } from '../adapters/device-calendar/device-calendar';
import { extensions } from '../adapters/extensions/extensions';
import { onReconnect, previewer } from '../adapters/links/previewer';
import { createNotifier } from '../adapters/notifier/notifier';
import { pause } from '../adapters/pause/pause';
import { region } from '../adapters/region/region';
import { openSql } from '../adapters/sql/open-sql';
import { syncPorts } from '../adapters/sync/sync-ports';
import { systemSorter } from '../adapters/system-sorter/system-sorter';
import { loadWeights } from '../adapters/weights/load-weights';
import { widgetHost } from '../widgets/widget-host';

async function open(): Promise<Core> {
  const core = await createCore({
    sql: await openSql(),
    clock,
    notifier: createNotifier(clock),
    deviceCalendar: createDeviceCalendar(clock),
    region,
    media,
    ...backupPorts,
    ...syncPorts,
    previewer,
    intakeQueue: extensions?.queue,
    widgetHost,
    newId: randomUUID,
    pause,
    systemSorter,
    loadWeights,
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'active') core.wake('foreground');
  });
  onReconnect(() => core.wake('network'));
  return core;
}

let opening: Promise<Core> | undefined;

/** The one core of this process, on this platform's adapters. After a failure it tries anew. */
export function startCore(): Promise<Core> {
  return (opening ??= open().catch((failure: unknown) => {
    opening = undefined;
    throw explainStorageError(failure);
  }));
}
