import type { Core } from '@notesort/core';
import { registerTaskAsync, type NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { readResponse } from './read-response';

const TASK = 'reminders';

/**
 * Carries out Done and Snooze with the app closed, and plans anew. The exact-alarms module runs it
 * with no button after a change of zone. Call it as the bundle loads: no screen is drawn for it.
 */
export function answerInBackground(startCore: () => Promise<Core>): void {
  defineTask<NotificationTaskPayload>(TASK, async ({ data }) => {
    const { reminders, widgets } = await startCore();
    if (data && 'actionIdentifier' in data) await reminders.respond(readResponse(data));
    else await reminders.refresh();
    await widgets.refresh();
  });
  void registerTaskAsync(TASK);
}
