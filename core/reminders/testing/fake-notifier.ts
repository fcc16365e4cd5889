import type { Clock, Notifier, NotifierAccess, Reminder, ReminderResponse } from '../../index';

const IOS_LIMIT = 64;

/** A device's notification centre. It goes on ringing while the app is closed. */
export function createFakeNotifier(clock: Clock, access: NotifierAccess = 'granted') {
  const held = new Map<string, { reminder: Reminder; stop: () => void }>();
  const shown = new Set<string>();
  const listeners = new Set<(response: ReminderResponse) => void>();

  const device = {
    access,
    /** What the user answers when asked. */
    answer: 'granted' as NotifierAccess,
    asked: 0,
    /** How long after its moment a reminder rings, as with Android's inexact alarms. */
    delayMs: 0,
    rung: [] as Reminder[],
    pending: () =>
      [...held.values()].map(({ reminder }) => reminder).sort((a, b) => a.at.localeCompare(b.at)),
    clear: () => [...held.keys()].forEach(cancel),
    press: (id: string, action: ReminderResponse['action']) =>
      listeners.forEach((listener) => listener({ id, action })),
  };

  function cancel(id: string) {
    held.get(id)?.stop();
    held.delete(id);
  }

  const notifier: Notifier = {
    access: async () => device.access,
    async requestAccess() {
      device.asked++;
      device.access = device.answer;
    },
    async schedule(reminder) {
      cancel(reminder.id);
      if (held.size === IOS_LIMIT) throw new Error('More than 64 notifications are pending.');
      const wait = Math.max(0, Date.parse(reminder.at) - clock.now().getTime());
      const stop = clock.after(wait + device.delayMs, () => {
        held.delete(reminder.id);
        shown.add(reminder.id);
        device.rung.push(reminder);
      });
      held.set(reminder.id, { reminder, stop });
    },
    cancel: async (id) => cancel(id),
    pending: async () => [...held.keys()],
    shown: async () => [...shown],
    dismiss: async (id) => void shown.delete(id),
    onResponse(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { notifier, device };
}
