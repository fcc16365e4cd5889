import { expect, test } from './notesort-page';
import { button } from './organising';
import { enterLogin, field, openSyncSetup, syncSwitch } from './syncing';

test('sync is off at first, and nothing leaves the app, even with a login typed in', async ({
  unlaunched: app,
  context,
  baseURL,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(request.url()));
  await app.launch();
  await app.capture('the door code is 4471 #home');
  await openSyncSetup(app);
  await enterLogin(app, { url: 'https://couch.test/notes', username: 'ada', password: 'secret' });
  await app.back();
  await button(app, 'Leave without them').click();
  await expect(syncSwitch(app)).not.toBeChecked();
  await expect(app.page.getByText('Nothing is uploaded.')).toBeVisible();
  await app.launch();
  await app.capture('and the gate is 12');

  const origins = new Set(requests.map((url) => new URL(url).origin));
  expect([...origins]).toEqual([baseURL]);
});

test('an address that is missing, or plain http to the internet, is refused unsent', async ({
  app,
  page,
}) => {
  const requests: string[] = [];
  await page.route('*://couch.test/**', (route) => {
    requests.push(route.request().url());
    return route.abort();
  });
  await openSyncSetup(app);
  await button(app, 'Turn on sync').click();
  await expect(page.getByRole('alert')).toContainText('Enter the address');

  await enterLogin(app, { url: 'http://couch.test/notes', username: 'ada', password: 'secret' });
  await expect(page.getByRole('alert')).toBeHidden();
  await field(page, 'Password').press('Enter');
  await expect(page.getByRole('alert')).toContainText(/plain http/i);
  await expect(field(page, 'Password')).toHaveValue('secret');
  expect(requests).toEqual([]);
});
