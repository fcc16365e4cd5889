import { expect, test } from './notesort-page';

const WAITING = 'waiting for Sam to send the quote, he said friday';

// It is Wednesday 6 January 2027, 10:00, in London.
test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-06T10:00Z'));

test('"dentist tue 3pm" shows its date while typing, and becomes a task due then', async ({
  app,
  page,
}) => {
  await app.field.pressSequentially('dentist tue 3pm');
  const chip = page.getByRole('button', { name: /^Due Tue,? 12 Jan 15:00/ });
  await expect(chip).toBeVisible();
  await app.field.press('Enter');
  await expect(chip).toBeHidden();
  await expect(app.badge('dentist')).toHaveText('task');
  await expect(app.card('dentist')).toContainText('12 Jan 15:00');
});

test('the chip names a repeat, follows the region, and goes with its words', async ({
  app,
  page,
}) => {
  const chip = page.getByRole('button', { name: /^Due / });
  await app.field.fill('gym weekdays 7am');
  await expect(chip).toHaveText(/Tomorrow 07:00\s*Weekdays/);
  await app.field.fill('pay fees by 3/4');
  await expect(chip).toContainText('3 Apr');
  await app.field.fill('buy sun cream');
  await expect(chip).toBeHidden();
});

test('a dismissed date is not set, typing goes on, and the next note has its chip', async ({
  app,
  page,
}) => {
  const chip = page.getByRole('button', { name: /^Due Tomorrow/ });
  await app.field.fill('call the bank tomorrow');
  await chip.click();
  await expect(app.field).toBeFocused();
  await page.keyboard.type(' about the loan');
  await expect(page.getByRole('button', { name: /^No date/ })).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(app.badge('the loan')).toHaveText('task');
  await expect(app.card('the loan')).not.toContainText('Tomorrow');

  await app.field.fill('call the vet tomorrow');
  await expect(chip).toBeVisible();
});

test('a dismissed date comes back with a tap, or when its words change', async ({ app, page }) => {
  const chip = page.getByRole('button', { name: /^Due / });
  await app.field.fill('call the bank tomorrow');
  await chip.click();
  await page.getByRole('button', { name: /^No date/ }).click();
  await chip.click();
  await page.keyboard.type(' 3pm');
  await expect(chip).toHaveText('Tomorrow 15:00');
  await page.keyboard.press('Enter');
  await expect(app.card('the bank')).toContainText('Tomorrow 15:00');
});

test('a card that is not a task suggests its date; one tap takes it, and Undo', async ({
  app,
  page,
}) => {
  await app.capture(WAITING);
  await expect(app.badge(WAITING)).toHaveText('waiting');
  const suggestion = app.card(WAITING).getByRole('button', { name: /^Make it a task due Fri/ });
  await suggestion.click();
  await expect(app.badge(WAITING)).toHaveText('task');
  await expect(suggestion).toBeHidden();
  await expect(app.card(WAITING)).toContainText('8 Jan');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(app.badge(WAITING)).toHaveText('waiting');
  await expect(suggestion).toBeVisible();
});

test('in Note detail the suggestion can be dismissed for good, or taken', async ({ app, page }) => {
  const suggestion = page.getByRole('button', { name: /^Make it a task due/ });
  await app.capture(WAITING);
  await app.open(WAITING);
  await page.getByRole('button', { name: 'Dismiss the suggested date' }).click();
  await expect(suggestion).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await suggestion.click();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2027-01-08');
});

test('with sorting off, a note filed as task takes its date', async ({ app }) => {
  await app.chooseSorting('Off');
  await app.goTo('Inbox');
  await app.capture('dentist tue 3pm');
  await app.file('dentist', 'Task');
  await expect(app.card('dentist')).toContainText('12 Jan 15:00');
  await expect(app.card('dentist').getByRole('button', { name: /^Make it/ })).toBeHidden();
});
