import { expect, test } from './notesort-page';

const WEIGHTS = '**/weights*.bin';

test('acceptance 1: "buy milk" shows at once as pending, then becomes a task', async ({
  unlaunched: app,
  page,
}) => {
  // Sorting is too quick to watch unless the model is held back.
  let releaseModel = () => {};
  const released = new Promise<void>((resolve) => (releaseModel = resolve));
  await page.route(WEIGHTS, (route) => released.then(() => route.continue()));
  await app.launch();
  await expect(page.getByText('Write anything — it sorts itself.')).toBeVisible();

  await app.field.fill('buy milk');
  await app.saveButton.click();
  await expect(app.field).toHaveValue('');
  await expect(app.badge('buy milk')).toHaveText('sorting');

  releaseModel();
  await expect(app.badge('buy milk')).toHaveText('task');
});

test('acceptance 2: without a model a note is unclassified, and a chosen category survives a restart', async ({
  unlaunched: app,
  page,
}) => {
  await page.route(WEIGHTS, (route) => route.abort());
  await app.launch();
  await app.capture('buy milk');
  await expect(app.badge('buy milk')).toHaveText('unclassified');

  await app.file('buy milk', 'Idea');
  await page.reload();
  await expect(app.badge('buy milk')).toHaveText('idea');

  await app.goTo('Settings');
  await expect(page.getByText('No model could be loaded')).toBeVisible();
});

test('acceptance 3: a category that the user chose survives an edit', async ({ app, page }) => {
  await app.capture('idea: an app that pairs up dog walkers');
  await expect(app.badge('dog walkers')).toHaveText('idea');

  await app.open('dog walkers');
  await page.getByRole('button', { name: 'Category: idea' }).click();
  await app.pick('Journal');
  await app.editor.fill('buy dog food');
  await app.back();

  // Notes are sorted in order, so the edit has had its turn once a later note is done.
  await app.capture('call the plumber');
  await expect(app.badge('buy dog food')).toHaveText('journal');
});

test('an edit sorts a note again, and "Sort automatically" hands one back', async ({
  app,
  page,
}) => {
  await app.capture('idea: an app that pairs up dog walkers');
  await app.open('dog walkers');
  await app.editor.fill('buy milk');
  await app.back();
  await expect(app.badge('buy milk')).toHaveText('task');

  await app.file('buy milk', 'Someday');
  await app.badge('buy milk').click();
  await page.getByRole('button', { name: 'Sort automatically' }).click();
  await expect(app.badge('buy milk')).toHaveText('task');
});

test('with sorting off the notice shows, and turning it on sorts what waited', async ({
  app,
  page,
}) => {
  await app.chooseSorting('Off');
  await expect(page.getByText('You are sorting by hand')).toBeVisible();
  await app.goTo('Inbox');
  await app.capture('buy milk');
  await expect(app.badge('buy milk')).toHaveText('unclassified');

  await app.chooseSorting('Built-in');
  await expect(page.getByText('You are sorting by hand')).toBeHidden();
  await app.goTo('Inbox');
  await expect(app.badge('buy milk')).toHaveText('task');
});

test('saving, sorting and searching make no network request', async ({
  app,
  context,
  page,
  baseURL,
}) => {
  // The app's own files, the model among them, have all loaded once a note is sorted.
  await app.capture('call the plumber');
  const requests: string[] = [];
  context.on('request', (request) => requests.push(request.url()));
  page.on('websocket', (socket) => requests.push(socket.url()));

  await app.capture('buy milk');
  await expect(app.badge('buy milk')).toHaveText('task');
  await app.search('milk');
  await expect(app.cards).toHaveCount(1);

  // The automatic backup goes by the clock, to the server on this machine.
  expect(requests.filter((url) => url !== `${baseURL}/backup-copies`)).toEqual([]);
});

test('starting up asks only the app’s own server', async ({
  unlaunched: app,
  context,
  baseURL,
}) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await app.launch();
  await app.capture('buy milk');
  expect([...origins]).toEqual([baseURL]);
});
