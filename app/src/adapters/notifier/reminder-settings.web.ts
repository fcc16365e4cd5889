/** A page cannot open the browser's settings. */
export const openReminderSettings = null;

export const REMINDER_CAVEAT = 'In a browser, reminders ring only while this page is open.';
