import { expectNoViolations } from './expect-no-violations';
import { expect, test } from './notesort-page';
import {
  actOnSelection,
  button,
  captureAll,
  openFromSettings,
  select,
  subscribeToBoard,
} from './organising';

const SETUPS = [
  { name: 'a light phone', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'a dark wide window', colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
] as const;

for (const { name, ...options } of SETUPS) {
  test.describe(name, () => {
    test.use({ ...options, contextOptions: { reducedMotion: 'reduce' } });
    test.beforeEach(({ app }) => {
      test.slow();
      return captureAll(
        app,
        'Packing for the long #trip\n- [x] tent\n- [ ] map',
        'milk, eggs, bread #home',
      );
    });

    test('checklists, selection, filters, tags and Recently Deleted pass axe', async ({
      app,
      page,
    }) => {
      await expectNoViolations(page, 'cards');
      await button(app, /^Packing/).click();
      await expect(button(app, 'Add item')).toBeVisible();
      await expectNoViolations(page, 'checklist');
      await app.back();

      await button(app, 'Filters').click();
      await expectNoViolations(page, 'filters');
      await button(app, 'Close').click();
      await select(app, 'milk');
      await expectNoViolations(page, 'selection');
      await actOnSelection(app, 'Delete');

      await openFromSettings(app, 'Recently Deleted');
      await expect(button(app, 'Restore')).toBeVisible();
      await expectNoViolations(page, 'Recently Deleted');
      await app.back();
      await openFromSettings(app, 'Tags');
      await button(app, /^trip/).click();
      await expectNoViolations(page, 'tags');
      await button(app, 'Close').click();
      await app.back();
      await openFromSettings(app, 'Keyboard shortcuts');
      await expectNoViolations(page, 'shortcuts');
    });

    test('the Paywall, the board and every theme pass axe', async ({ app, page }) => {
      await page.getByRole('radio', { name: 'Board, locked' }).click();
      await expect(button(app, 'Start free trial')).toBeVisible();
      await expectNoViolations(page, 'Paywall');
      await button(app, 'Close').click();
      await subscribeToBoard(app);
      await expectNoViolations(page, 'board');

      for (const theme of ['Green', 'Blue', 'Purple']) {
        await app.goTo('Settings');
        await page.getByRole('radio', { name: theme }).click();
        await expect(page.getByRole('radio', { name: theme })).toBeChecked();
        await button(app, /^Notesort Pro/).click();
        await expectNoViolations(page, theme);
        await button(app, 'Close').click();
      }
    });
  });
}
