import { expect, test } from '@playwright/test';
import { build } from 'esbuild';

import { MEDIA_CONTRACT } from '../core/testing/media-contract';

declare function observeMedia(promise: string): Promise<unknown>;

const ENTRY = `
  import { media } from '../app/src/adapters/media/media.web';
  import { MEDIA_CONTRACT } from '../core/testing/media-contract';
  window.observeMedia = (promise) => MEDIA_CONTRACT[promise][0](media);`;

for (const [promise, [, expected]] of Object.entries(MEDIA_CONTRACT)) {
  test(`in the browser’s file system, ${promise}`, async ({ page }) => {
    const { outputFiles } = await build({
      stdin: { contents: ENTRY, resolveDir: import.meta.dirname },
      bundle: true,
      write: false,
    });
    await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/blank');
    await page.addScriptTag({ content: outputFiles[0]!.text });
    expect(await page.evaluate((name) => observeMedia(name), promise)).toEqual(expected);
  });
}
