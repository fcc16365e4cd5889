import { taskApp } from '@notesort/core/tasks/testing/task-app';
import { AppRegistry } from 'react-native';

import { startCore } from '../boot/start-core';
import '../boot/system-requests.android';
import { ACCENTS } from '../ui/themes';
import { widgetHost } from './widget-host.android';

interface Drawn {
  props: { text?: string; backgroundColor?: string; clickActionData?: { uri: string } };
  children?: Drawn[];
}

// The library's own code turns the components into what it hands to Android.
const mockDrawn = jest.fn<undefined, [{ light: Drawn; dark: Drawn }, string, number]>();
const mockInfo = { widgetName: 'Today', widgetId: 7, width: 320, height: 200 };
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    drawWidgetById: (...args: Parameters<typeof mockDrawn>) => mockDrawn(...args),
    getWidgetInfo: async () => [mockInfo],
  },
}));
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
}));
jest.mock('../adapters/clock/clock', () => ({
  clock: jest.requireActual('@notesort/core/testing/fake-clock').createFakeClock(),
}));

const flatten = (node: Drawn): Drawn['props'][] => [
  node.props,
  ...(node.children ?? []).flatMap(flatten),
];
const drawn = (scheme: 'light' | 'dark' = 'light') => flatten(mockDrawn.mock.lastCall![0][scheme]);
const words = () => drawn().flatMap(({ text }) => text || []);

/** The launcher asks for the widget with no screen open. */
async function launcherAsks(height = mockInfo.height) {
  const [[, task]] = jest.mocked(AppRegistry.registerHeadlessTask).mock.calls as [
    Parameters<typeof AppRegistry.registerHeadlessTask>,
  ];
  await task()({ ...mockInfo, height, widgetAction: 'WIDGET_UPDATE' });
}

async function phone() {
  const app = await taskApp(undefined, { widgetHost });
  jest.mocked(startCore).mockResolvedValue(app.core);
  await app.core.settled();
  return app;
}

test('it follows the notes: three tasks, the count of the rest, and Capture', async () => {
  const app = await phone();
  expect(words()).toEqual(['Nothing due today.', 'Today', 'Capture']);

  const fine = await app.task('pay the fine', '2027-01-04');
  for (const text of ['one', 'two', 'three', 'four']) await app.task(text, '2027-01-06');
  expect(words()).toEqual(['pay the fine', 'Overdue', 'one', 'two', '+2 more', 'Capture']);
  const links = drawn().flatMap(({ clickActionData }) => clickActionData?.uri ?? []);
  expect(links).toEqual(
    expect.arrayContaining([`notesort://note/${fine}`, 'notesort://today', 'notesort://capture']),
  );

  await app.tick(fine);
  expect(words()).toEqual(['one', 'two', 'three', '+1 more', 'Capture']);
});

test('a short widget has fewer rows, and a tall one no more than three', async () => {
  const app = await phone();
  for (const text of ['one', 'two', 'three', 'four']) await app.task(text, '2027-01-06');
  await launcherAsks(110);
  expect(words()).toEqual(['one', '+3 more', 'Capture']);
  await launcherAsks(600);
  expect(words()).toEqual(['one', 'two', 'three', '+1 more', 'Capture']);
});

test('it has a subscriber’s theme, in light and dark', async () => {
  const { core } = await phone();
  await core.subscription.purchase((await core.subscription.plans())[0]!.id);
  await core.settings.update({ theme: 'blue' });
  await core.settled();
  for (const scheme of ['light', 'dark'] as const) {
    expect(drawn(scheme).map((props) => props.backgroundColor)).toContain(ACCENTS.blue[scheme]);
  }
});

test('notes that cannot be opened are not shown as a free day', async () => {
  jest.mocked(startCore).mockRejectedValue(new Error('damaged'));
  await launcherAsks();
  expect(words()).toEqual(['Open Notesort to see today’s tasks.', 'Today', 'Capture']);
});
