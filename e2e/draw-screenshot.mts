// Draws docs/screenshot.png from a running app: `npx tsx e2e/draw-screenshot.mts ADDRESS`.
import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium';

const PHONE = { width: 390, height: 844 };

/** Oldest first. The model files them; nothing is corrected for the picture. */
const NOTES = [
  ['05T08:12', 'Tyre pressure 33 front, 31 rear'],
  ['05T12:40', 'See the northern lights some day'],
  ['05T18:05', 'Octopuses have three hearts and blue blood'],
  ['05T21:30', 'Long walk by the river. Felt like myself again.'],
  ['06T07:48', 'Wifi at the cabin: pinecone2019'],
  ['06T08:15', 'Waiting for the plumber to send a quote'],
  ['06T09:02', 'An app that pairs up dog walkers on the same street'],
  ['06T09:26', 'Send Priya the revised budget #work'],
  ['06T09:41', 'Buy milk'],
] as const;

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({
  viewport: PHONE,
  deviceScaleFactor: 2,
  locale: 'en-GB',
  reducedMotion: 'reduce',
});
await page.clock.setSystemTime('2027-01-06T07:00');
await page.goto(process.argv[2] ?? 'http://127.0.0.1:4680/');

const field = page.getByRole('textbox', { name: 'New note' });
for (const [time, text] of NOTES) {
  await page.clock.setSystemTime(`2027-01-${time}`);
  await field.fill(text);
  await field.press('Enter');
  const card = page.getByRole('article').filter({ hasText: text });
  await card.getByRole('button', { name: /^Category: (?!sorting)/ }).waitFor();
}

async function picture(): Promise<string> {
  await page.waitForTimeout(1000);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
}

const light = await picture();
await page.emulateMedia({ colorScheme: 'dark' });
await page.getByRole('radio', { name: 'Grid' }).click();
const dark = await picture();

await page.goto('about:blank');
await page.setViewportSize({ width: 2 * PHONE.width + 120, height: PHONE.height + 80 });
await page.setContent(`<style>
  body { margin: 0; padding: 40px; display: flex; gap: 40px; background: #CDD6C9 }
  img { width: ${PHONE.width}px; border-radius: 20px; box-shadow: 0 8px 24px #11161333 }
</style>${light}${dark}`);
await page.screenshot({ path: 'docs/screenshot.png' });
await browser.close();
