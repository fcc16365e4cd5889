import type { Page } from '@playwright/test';

import { expect, test } from '../notesort-page';
import { expectAccessible } from './expect-accessible';
import { addSampleNotes, NOW } from './sample-notes';
import { TOURS } from './screens';

test.use({ contextOptions: { reducedMotion: 'reduce' }, permissions: ['notifications'] });

/** Runs in the page, where the app moves things with the browser's own animations. */
function countAnimations() {
  const page = Object.assign(window, { animations: 0 });
  const { animate } = Element.prototype;
  Element.prototype.animate = function (...how) {
    page.animations++;
    return animate.apply(this, how);
  };
}
const animations = (page: Page) => page.evaluate<number>('animations');

test('a new card moves for someone who has not asked for reduced motion', async ({
  unlaunched: app,
  page,
}) => {
  await page.addInitScript(countAnimations);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.launch();
  await app.capture('buy milk');
  await expect.poll(() => animations(page)).toBeGreaterThan(0);
});

for (const [tour, { withNotes, screens }] of Object.entries(TOURS)) {
  test(`every screen of ${tour} is accessible`, async ({ unlaunched: app, page }) => {
    test.slow();
    await page.clock.setSystemTime(NOW);
    await page.addInitScript(countAnimations);
    await app.launch();
    if (withNotes) await addSampleNotes(app);

    for (const [screen, visit] of Object.entries(screens)) {
      await test.step(screen, async () => {
        await visit(app);
        await expectAccessible(page, screen);
        expect.soft(await animations(page), `motion in ${screen}`).toBe(0);
        if (await page.getByRole('dialog').isVisible()) {
          await page.keyboard.press('Escape');
          await expect(page.getByRole('dialog')).toBeHidden();
          await expect.soft(page.locator('main :focus'), `focus after ${screen}`).toBeVisible();
        }
      });
    }
  });
}
