import type { ReminderResponse } from '@notesort/core';
import type { NotificationResponse } from 'expo-notifications';

export function readResponse({
  actionIdentifier,
  notification,
}: NotificationResponse): ReminderResponse {
  const isButton = actionIdentifier === 'done' || actionIdentifier === 'snooze';
  return { id: notification.request.identifier, action: isButton ? actionIdentifier : 'open' };
}
