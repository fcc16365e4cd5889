import { createCloudKitRemote } from '@notesort/core';
import { createFakeCloudKit } from '@notesort/core/sync/cloudkit/testing/fake-cloudkit';
import { createTestCore } from '@notesort/core/testing/test-core';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp, settle } from '../../testing/render-app';

type App = Awaited<ReturnType<typeof renderApp>>;

async function press(app: App, role: string, name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await settle(app);
}

async function iPhone() {
  const icloud = createFakeCloudKit();
  const device = icloud.addDevice();
  const app = await createTestCore({
    icloud: (signal) => createCloudKitRemote(device.bridge, signal),
  });
  await app.add('old door code');
  async function syncNow() {
    await act(() => app.core.sync.syncNow());
    await settle(app);
  }
  async function openSynced() {
    await app.core.sync.turnOn({ kind: 'icloud' });
    await renderApp(app);
    await syncNow();
  }
  return { icloud, device, app, syncNow, openSynced };
}

test('the switch uploads nothing until the next screen is agreed to', async () => {
  const { icloud, device, app } = await iPhone();
  await renderApp(app, '/settings');
  await press(app, 'switch', 'Sync between devices');
  expect(screen.getByRole('radio', { name: /^iCloud/ })).toBeChecked();
  expect(screen.getByText('What is uploaded')).toBeTruthy();
  expect(device.calls).toEqual([]);

  device.account = null;
  await press(app, 'button', 'Turn on sync');
  expect(screen.getByText(/^Sign in to iCloud/)).toBeTruthy();
  device.account = 'ada';
  await press(app, 'button', 'Turn on sync');
  await press(app, 'button', 'Sync now');
  expect(screen.getByText('Up to date')).toBeTruthy();
  expect(icloud.records()?.size).toBe(1);

  await press(app, 'button', /^Remove from cloud/);
  expect(icloud.records()?.size).toBe(1);
  await press(app, 'button', 'Remove');
  expect(icloud.records()).toBeUndefined();
  expect(screen.getByRole('button', { name: 'Turn on sync' })).toBeTruthy();
});

test('a full iCloud is a banner over a working Inbox, and can be dismissed', async () => {
  const { icloud, app, syncNow, openSynced } = await iPhone();
  await openSynced();
  icloud.limits.quotaBytes = 0;
  await act(() => app.add('Gate B12'));
  await syncNow();
  expect(screen.getByText('iCloud full, sync paused')).toBeTruthy();
  expect(screen.getByText('Gate B12')).toBeTruthy();
  await press(app, 'button', 'Dismiss');
  expect(screen.queryByText('iCloud full, sync paused')).toBeNull();
});

test('another account gets the notes only after a yes', async () => {
  const { icloud, device, app, syncNow, openSynced } = await iPhone();
  await openSynced();
  device.account = 'bob';
  await syncNow();
  await press(app, 'link', /^Sync is paused/);
  expect(screen.getByText('Upload your notes to this account?')).toBeTruthy();
  expect(icloud.records('bob')).toBeUndefined();
  await press(app, 'button', 'Upload to this account');
  await syncNow();
  expect(icloud.records('bob')?.size).toBe(1);
});

test('without iCloud there is only the form, which says what is wrong', async () => {
  const app = await renderApp(undefined, '/sync');
  expect(screen.queryByText(/iCloud/)).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Address'), 'not an address');
  await press(app, 'button', 'Test connection');
  expect(screen.getByText(/^Enter the address of a database/)).toBeTruthy();
});
