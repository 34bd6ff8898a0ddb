import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { startPreview } from './startPreview.js';

/**
 * Runs the preview around the tests of the calling file. Returns openApp(context, options), whose
 * driver closes with the test and fails it on any error in the page.
 */
export function installPreview() {
  let preview;
  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.close());

  return async function openApp(context, options = {}) {
    const driver = await preview.openApp(options);
    context.after(async () => {
      await driver.close();
      if (!options.expectsErrors) assert.deepEqual(driver.pageErrors, []);
    });
    return driver;
  };
}
