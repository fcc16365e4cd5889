import type { ReminderAccess } from '@notesort/core';
import { Linking } from 'react-native';

import { exactAlarms } from './exact-alarms';

/** Opens the page of the system's settings that puts this state right. Null where none can open. */
export const openReminderSettings: ((access: ReminderAccess) => Promise<void>) | null = async (
  access,
) => (access === 'inexact' ? exactAlarms?.openSettings() : Linking.openSettings());

/** What the user should know about reminders on this kind of device. */
export const REMINDER_CAVEAT: string | undefined = undefined;
