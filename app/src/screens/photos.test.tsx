import { createTestCore } from '@notesort/core/testing/test-core';
import { Paths } from 'expo-file-system';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { media } from '../adapters/media/media';
import { phone, resetPhone, type Shot } from '../testing/fake-image-modules';
import { capture, renderApp, settle } from '../testing/render-app';

jest.mock(
  'expo-image-picker',
  () => jest.requireActual('../testing/fake-image-modules').pickerModule,
);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('../testing/fake-image-modules').manipulatorModule,
);

const SIDEWAYS: Shot = {
  stored: { width: 4000, height: 3000 },
  upright: { width: 3000, height: 4000 },
};

type App = Awaited<ReturnType<typeof renderApp>>;

beforeEach(resetPhone);

async function press(app: App, ...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settle(app);
  }
}

async function openNote() {
  const app = await createTestCore({ media });
  const { id } = await app.add('the receipt');
  await renderApp(app, `/note/${id}`);
  return { app, photos: () => app.core.photos.list({ noteId: id }) };
}

test('a photo taken from the capture field is a note by itself, upright, and leaves no copy', async () => {
  const app = await renderApp(await createTestCore({ media }));
  phone.choice = [SIDEWAYS];
  await press(app, 'Add photo', 'Take a photo');
  const [photo] = await app.core.photos.list('draft');
  expect(new TextDecoder().decode((await media.read(photo!.localPath))!)).toBe('jpeg 1536x2048');
  expect([Paths.cache.list(), phone.held.size]).toEqual([[], 0]);

  await press(app, 'Save');
  expect(screen.getByRole('button', { name: '1 photo' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove photo 1 of 1')).toBeNull();
});

test('the library asks for no permission, and offers only as many as still fit', async () => {
  const { app, photos } = await openNote();
  phone.choice = Array(7).fill(SIDEWAYS);
  await press(app, /^Add photo/, 'Choose from library', /^Add photo/, 'Choose from library');
  expect([(await photos()).length, phone.asked]).toEqual([10, []]);
  expect(screen.queryByRole('alert')).toBeNull();

  await press(app, /^Add photo/);
  expect(screen.getByRole('alert')).toHaveTextContent(/up to 10 photos/);
});

test.each(['cameraAllowed', 'storageAllowed'] as const)(
  'with %s off, the camera leads to the system’s settings',
  async (permission) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
    const { app } = await openNote();
    phone[permission] = false;
    await press(app, /^Add photo/, 'Take a photo');
    expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
    await press(app, 'Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);

test('cancelling says nothing, and a damaged or enormous photo says why', async () => {
  const { app, photos } = await openNote();
  await press(app, /^Add photo/, 'Choose from library');
  expect(screen.queryByRole('alert')).toBeNull();

  phone.choice = [{ stored: SIDEWAYS.stored }, { stored: { width: 6e4, height: 6e4 } }, SIDEWAYS];
  await press(app, /^Add photo/, 'Choose from library');
  expect(screen.getByRole('alert')).toHaveTextContent(/is damaged.*is too large/s);
  expect([(await photos()).length, Paths.cache.list(), phone.held.size]).toEqual([1, [], 0]);
});

test('the viewer steps through the photos, and removes one with undo', async () => {
  const { app, photos } = await openNote();
  phone.choice = [SIDEWAYS, SIDEWAYS, SIDEWAYS];
  await press(app, /^Add photo/, 'Choose from library');
  const all = await photos();
  await press(app, 'Open photo 2 of 3', 'Next photo');
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();

  await press(app, 'Remove this photo');
  expect(await photos()).toEqual(all.slice(0, 2));
  await press(app, 'Undo');
  expect(await photos()).toEqual(all);
});

test('a photo taken while Android had closed the app arrives in the capture field', async () => {
  phone.pending = [SIDEWAYS];
  const app = await renderApp();
  capture('the whiteboard');
  await settle(app);
  expect(screen.getByLabelText('1 photo')).toBeOnTheScreen();
});
