// expo-notifications' native modules, as their Swift and Kotlin behave. The package's own code runs
// on them. Import this before the adapter.
import type { Clock } from '@notesort/core';
import { Platform } from 'react-native';

type Trigger = Record<string, number> & { type: string; channelId?: string };
type Content = { title: string; categoryIdentifier: string };
type Action = { identifier: string; options: { opensAppToForeground: boolean } };
type Listener = (event: unknown) => void;

const isAndroid = Platform.OS === 'android';
const TAP = 'expo.modules.notifications.actions.DEFAULT';
const RESPONSE = 'onDidReceiveNotificationResponse';

function newPhone(clock: Clock) {
  return {
    clock,
    permission: 'unasked' as 'unasked' | 'granted' | 'refused',
    answer: 'granted' as 'granted' | 'refused',
    exact: true,
    running: true,
    channels: new Map<string, { importance: number }>(),
    categories: new Map<string, Action[]>(),
    held: new Map<string, { content: Content; trigger: Trigger; stop: () => void }>(),
    shown: new Map<string, Content>(),
    rung: [] as string[],
    lastResponse: null as unknown,
    openExactSettings: jest.fn(),
  };
}

let phone: ReturnType<typeof newPhone>;
const listeners = new Map<string, Set<Listener>>();
const tasks = new Map<string, (body: { data: object }) => Promise<void>>();
const registeredTasks = new Set<string>();

const emitter = {
  __expo_module_name__: 'Fake',
  addListener(event: string, listener: Listener) {
    listeners.set(event, (listeners.get(event) ?? new Set()).add(listener));
    return { remove: () => listeners.get(event)?.delete(listener) };
  },
  emit: (event: string, body: unknown) => listeners.get(event)?.forEach((heard) => heard(body)),
};

function momentOf(trigger: Trigger) {
  if (trigger.type === 'date') return trigger.timestamp!;
  if (isAndroid) throw new Error(`Trigger of type: ${trigger.type} is not supported on Android.`);
  const [month, day, hour, minute] = ['month', 'day', 'hour', 'minute'].map((part) =>
    String(trigger[part]).padStart(2, '0'),
  );
  return phone.clock.toMoment(`${trigger.year}-${month}-${day}T${hour}:${minute}`).getTime();
}

function cancel(id: string) {
  phone.held.get(id)?.stop();
  phone.held.delete(id);
}

function schedule(id: string, content: Content, trigger: Trigger) {
  const wait = momentOf(trigger) - phone.clock.now().getTime();
  if (wait <= 0 && !isAndroid) throw new Error('time interval must be greater than 0');
  if (isAndroid && !phone.channels.has(trigger.channelId!)) throw new Error('No such channel.');
  cancel(id);
  if (wait <= 0) return id;
  const stop = phone.clock.after(wait, () => {
    phone.held.delete(id);
    const silenced = phone.running && !listeners.get('onHandleNotification')?.size;
    if (phone.permission !== 'granted' || silenced) return;
    phone.shown.set(id, content);
    phone.rung.push(content.title);
  });
  phone.held.set(id, { content, trigger, stop });
  return id;
}

async function getPermissionsAsync() {
  const granted = phone.permission === 'granted';
  const off = phone.permission === 'unasked' && !isAndroid ? 'undetermined' : 'denied';
  return {
    status: granted ? 'granted' : off,
    granted,
    canAskAgain: phone.permission !== 'refused',
  };
}

const requestOf = (identifier: string, content: Content) => ({ identifier, content });

const NATIVE = {
  NotificationScheduler: {
    scheduleNotificationAsync: async (...request: Parameters<typeof schedule>) =>
      schedule(...request),
    cancelScheduledNotificationAsync: async (id: string) => cancel(id),
    getAllScheduledNotificationsAsync: async () =>
      [...phone.held].map(([id, { content }]) => requestOf(id, content)),
  },
  NotificationPresenterModule: {
    getPresentedNotificationsAsync: async () =>
      [...phone.shown].map(([id, content]) => ({ request: requestOf(id, content) })),
    dismissNotificationAsync: async (id: string) => void phone.shown.delete(id),
  },
  NotificationPermissionsModule: {
    getPermissionsAsync,
    requestPermissionsAsync() {
      const asks = phone.permission === 'unasked' && (!isAndroid || phone.channels.size > 0);
      if (asks) phone.permission = phone.answer;
      return getPermissionsAsync();
    },
  },
  NotificationChannelManager: {
    getNotificationChannelAsync: async (id: string) => phone.channels.get(id) ?? null,
    setNotificationChannelAsync: async (id: string, channel: { importance: number }) =>
      void phone.channels.set(id, phone.channels.get(id) ?? channel),
  },
  NotificationCategoriesModule: {
    setNotificationCategoryAsync: async (id: string, actions: Action[]) =>
      void phone.categories.set(id, actions),
  },
  NotificationsEmitterModule: {
    ...emitter,
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => void (phone.lastResponse = null),
  },
  NotificationsHandlerModule: emitter,
  BackgroundNotificationTasksModule: {
    registerTaskAsync: async (name: string) => void registeredTasks.add(name),
  },
  PushTokenManager: emitter,
  NotificationChannelGroupManager: {},
  TopicSubscriptionModule: {},
  BadgeModule: {},
  ServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};

for (const [name, native] of Object.entries(NATIVE)) {
  jest.doMock(`expo-notifications/build/${name}`, () => ({ __esModule: true, default: native }));
}
jest.doMock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.doMock('expo-task-manager', () => ({ defineTask: tasks.set.bind(tasks) }));
jest.doMock('../exact-alarms', () => ({
  exactAlarms: isAndroid
    ? { isAllowed: () => phone.exact, openSettings: () => phone.openExactSettings() }
    : null,
}));

async function runTasks(data: object) {
  for (const name of registeredTasks) await tasks.get(name)?.({ data });
}

/** A phone that has never been asked for permission. */
export function resetNotifications(clock: Clock) {
  phone = newPhone(clock);
  listeners.clear();
  return Object.assign(phone, {
    /** Presses a button of the newest banner or, without one, the banner `id` itself. */
    async press(button: string | null, id = [...phone.shown.keys()].at(-1)!) {
      const content = phone.shown.get(id)!;
      const actions = phone.categories.get(content.categoryIdentifier)!;
      const action = actions.find(({ identifier }) => identifier === button);
      if (button && !action) throw new Error(`The banner has no button ${button}.`);
      const opensApp = action?.options.opensAppToForeground ?? true;
      if (!isAndroid || !button) phone.shown.delete(id);
      if (!isAndroid && !opensApp && !phone.running) return;
      const notification = { request: requestOf(id, content) };
      const response = { actionIdentifier: button ?? TAP, notification };
      phone.lastResponse = response;
      if (phone.running) emitter.emit(RESPONSE, response);
      else if (isAndroid && button) await runTasks(response);
    },
    /** The system's part in a change of zone. */
    async zoneChanged() {
      if (isAndroid) return runTasks({});
      for (const [id, { content, trigger }] of [...phone.held]) schedule(id, content, trigger);
    },
  });
}
