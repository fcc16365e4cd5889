import type { ReminderAccess } from '@notesort/core';

import { openReminderSettings } from '../../adapters/notifier/reminder-settings';
import { useCommands } from '../../data/use-commands';
import { useLive } from '../../data/use-live';
import { useOverlays } from '../../ui/overlays';

interface ReminderTrouble {
  label: string;
  detail: string;
  /** The label of the button that calls `fix`. Absent where no button can help. */
  remedy?: string;
}

const TROUBLES: Record<Exclude<ReminderAccess, 'granted'>, ReminderTrouble> = {
  askable: {
    label: 'Reminders off',
    detail: 'Tasks with a time can ring once you allow notifications.',
    remedy: 'Allow notifications',
  },
  denied: openReminderSettings
    ? {
        label: 'Reminders off',
        detail: 'Notifications for Notesort are turned off in the system’s settings.',
        remedy: 'Open Settings',
      }
    : {
        label: 'Reminders off',
        detail: 'Allow notifications for this site, from the icon beside the address.',
      },
  inexact: {
    label: 'May be late',
    detail: 'Android can delay reminders by up to an hour unless you allow “Alarms & reminders”.',
    remedy: 'Open Settings',
  },
  unsupported: { label: 'Reminders off', detail: 'This browser cannot show notifications.' },
};

/** What keeps reminders from ringing on time: null for nothing, undefined until that is known. */
export function useReminderAccess(): {
  trouble: ReminderTrouble | null | undefined;
  fix: () => void;
} {
  const { run } = useCommands();
  const { showToast } = useOverlays();
  const access = useLive(['reminder-access'], (core) => core.reminders.access());
  const trouble = access === 'granted' ? null : access && TROUBLES[access];

  function fix(): void {
    if (!access || !trouble) return;
    if (!trouble.remedy) return showToast({ message: trouble.detail });
    run(async (core) =>
      access === 'askable' ? core.reminders.requestAccess() : openReminderSettings?.(access),
    );
  }
  return { trouble, fix };
}
