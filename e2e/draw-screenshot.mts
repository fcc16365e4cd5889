// Draws the README's pictures from a running app: `npx tsx e2e/draw-screenshot.mts ADDRESS`.
import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium';

const PHONE = { width: 390, height: 844 };

/** Oldest first. The model files them; nothing is corrected for the picture. */
const NOTES = [
  ['04T19:00', 'Take the vitamins every day'],
  ['04T19:02', 'Water the plants every Wednesday'],
  ['04T19:12', 'Return the library books by Tuesday'],
  ['05T08:30', 'Book the car service on Wed'],
  ['05T09:10', 'Pick up the parcel Wed 5:30pm'],
  ['05T12:40', 'See the northern lights some day'],
  ['05T18:05', 'Octopuses have three hearts and blue blood'],
  ['05T21:30', 'Long walk by the river. Felt like myself again.'],
  ['06T07:48', 'Wifi at the cabin: pinecone2019'],
  ['06T08:15', 'Waiting for the plumber to send a quote #house'],
  ['06T09:02', 'An app that pairs up dog walkers on the same street #side-project'],
  ['06T09:26', 'Send Priya the budget today 3pm'],
  ['06T09:41', 'Buy for tonight\n- [x] lemons\n- [ ] basil'],
] as const;

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({
  viewport: PHONE,
  deviceScaleFactor: 2,
  // As the date and time fields are, in a Chromium without language packs.
  locale: 'en-US',
  reducedMotion: 'reduce',
});
// A headless browser always says that notifications are denied.
await page.addInitScript(`Object.defineProperty(Notification, 'permission', { value: 'granted' })`);
await page.clock.setSystemTime('2027-01-04T07:00');
await page.goto(process.argv[2] ?? 'http://127.0.0.1:4680/');

const field = page.getByRole('textbox', { name: 'New note' });
for (const [time, text] of NOTES) {
  await page.clock.setSystemTime(`2027-01-${time}`);
  await field.fill(text);
  await field.press('Enter');
  const card = page.getByRole('article').filter({ hasText: text.slice(0, 15) });
  await card.getByRole('button', { name: /^Category: (?!sorting)/ }).waitFor();
}

async function picture(): Promise<string> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1000);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

const openTab = (name: string) => page.getByRole('tab', { name }).click();
const press = (name: string) => page.getByRole('button', { name, exact: true }).click();

await page.reload();
await page.getByRole('article').first().waitFor();
const inbox = await picture();
await openTab('Today');
const today = await picture();
await page.getByRole('button', { name: /^Send Priya/ }).click();
const note = await picture();
await press('Back');

await page.emulateMedia({ colorScheme: 'dark' });
await openTab('Search');
await page.getByRole('searchbox').fill('wa');
const search = await picture();
await openTab('Calendar');
const calendar = await picture();
await openTab('Inbox');
await page.getByRole('radio', { name: 'Board, locked' }).click();
await press('Start free trial');
await page.getByTestId('board').waitFor();
// The purchase's toast goes with a reload.
await page.reload();
await page.getByRole('article').first().waitFor();
const board = await picture();

const sheet = await browser.newPage({
  viewport: { width: 3 * PHONE.width + 128, height: PHONE.height + 64 },
});
async function draw(path: string, ground: string, ...pictures: string[]): Promise<void> {
  await sheet.setContent(`<style>
    body { margin: 0; padding: 32px; display: flex; gap: 32px; background: ${ground} }
    img { width: ${PHONE.width}px; border-radius: 20px }
  </style>${pictures.join('')}`);
  await sheet.screenshot({ path });
}
await draw('docs/screenshot.png', '#CDD6C9', inbox, today, note);
await draw('docs/screenshot-dark.png', '#2F3A32', search, calendar, board);
await browser.close();
