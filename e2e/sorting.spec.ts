import { expect, test } from './notesort-page';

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
