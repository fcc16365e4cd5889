import { expectNoViolations } from './expect-no-violations';
import { expect, test } from './notesort-page';

const SETUPS = [
  { name: 'a light phone', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'a dark wide window', colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
] as const;

for (const { name, ...options } of SETUPS) {
  test.describe(name, () => {
    test.use({ ...options, contextOptions: { reducedMotion: 'reduce' } });

    test('every screen passes axe', async ({ app, page }) => {
      await expectNoViolations(page, 'empty Inbox');
      await app.capture('buy milk #errands');
      await app.capture('the other one');
      await expectNoViolations(page, 'list');

      await app.badge('buy milk').click();
      await expect(page.getByRole('dialog', { name: 'File as' })).toBeVisible();
      await expectNoViolations(page, 'picker');
      await app.pick('Task');

      await page.getByRole('radio', { name: 'Grid' }).click();
      await expect(page.getByTestId('grid-paper')).toBeVisible();
      await expectNoViolations(page, 'grid');

      await app.open('buy milk');
      await expectNoViolations(page, 'Note detail');
      await app.back();

      await app.search('milk');
      await expect(page.getByTestId('match')).toBeVisible();
      await expectNoViolations(page, 'Search');

      await app.chooseSorting('Off');
      await expectNoViolations(page, 'Settings');
    });
  });
}

test('cards are in the page in the order that they show', async ({ app }) => {
  for (const text of ['first note', 'second note', 'third note']) await app.capture(text);
  await expect(app.cards).toHaveText([/third note/, /second note/, /first note/]);
});

test('a note can be saved, filed and ticked with the keyboard alone', async ({ app, page }) => {
  const tabTo = async (name: RegExp, role: 'button' | 'radio' | 'switch') => {
    const target = page.getByRole(role, { name });
    await expect(target).toBeVisible();
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(target).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0], timeout: 10_000 });
  };

  await page.keyboard.type('slept badly again');
  await page.keyboard.press('Enter');
  await tabTo(/^Category/, 'button');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.badge('slept badly')).toBeFocused();

  await page.keyboard.press('Enter');
  await tabTo(/^Task Something/, 'radio');
  await page.keyboard.press('Space');
  await expect(app.badge('slept badly')).toHaveText('task');

  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await tabTo(/^Done/, 'switch');
  await page.keyboard.press('Space');
  await expect(page.getByRole('switch', { name: 'Done' })).toBeChecked();
});
