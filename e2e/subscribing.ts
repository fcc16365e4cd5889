import { expect, test, type NotesortPage } from './notesort-page';
import { subscribeToBoard } from './organising';

export const CORAL = 'rgb(187, 58, 40)';
export const PURPLE = 'rgb(116, 67, 196)';

/** The app is launched on 6 January 2027. */
export const inJanuary = test.extend({
  app: async ({ unlaunched, page }, use) => {
    await page.clock.setSystemTime('2027-01-06T10:00Z');
    await unlaunched.launch();
    await use(unlaunched);
  },
});

export const radio = ({ page }: NotesortPage, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });

/** The open tab's icon is drawn in the accent. */
export async function expectAccent({ page }: NotesortPage, color: string) {
  await expect(page.getByRole('tab', { selected: true }).locator('svg')).toHaveCSS('stroke', color);
}

export async function relaunchAfterLapse(app: NotesortPage) {
  await app.page.clock.setSystemTime('2027-02-07T10:00Z');
  await app.launch();
}

export async function subscribeToPurpleBoard(app: NotesortPage) {
  await subscribeToBoard(app);
  await app.goTo('Settings');
  await radio(app, 'Purple').click();
  await expectAccent(app, PURPLE);
}
