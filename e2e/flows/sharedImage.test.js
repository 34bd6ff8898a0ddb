import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IMAGE_STATES } from '../states/imageStates.js';
import { installPreview } from '../support/installPreview.js';

const openApp = installPreview();

const PAGE_SCALE = 2;
const IPHONE_SCALE = 3;
/** iOS has been reported to return a blank capture at 8,235 pixels. */
const MAX_IPHONE_PIXEL_HEIGHT = 8000;

/** Runs in the page. Returns the image's size and the set of its #RRGGBB colors. */
async function decodeImage(base64) {
  const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
  await image.decode();
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  const pixels = new DataView(context.getImageData(0, 0, image.width, image.height).data.buffer);
  const values = new Set();
  for (let offset = 0; offset < pixels.byteLength; offset += 4)
    values.add(pixels.getUint32(offset) >>> 8);
  const colors = [...values].map(
    (value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`,
  );
  return { height: image.height, colors };
}

async function captureImage(context, state) {
  const driver = await openApp(context, state);
  await state.enter(driver);
  const { bytes } = await driver.receiveFile('Share image');
  return { bytes, ...(await driver.page.evaluate(decodeImage, bytes.toString('base64'))) };
}

for (const [name, state] of Object.entries(IMAGE_STATES)) {
  test(name, async (context) => {
    const { bytes, height, colors } = await captureImage(context, state);

    await context.test('is a PNG', () => {
      assert.equal(bytes.toString('latin1', 1, 4), 'PNG');
    });

    await context.test('has the color of every team', () => {
      const teamColors = state.storedValues.currentSetup.teams.map((team) => team.color);
      assert.deepEqual(
        teamColors.filter((color) => !colors.includes(color)),
        [],
      );
    });

    await context.test('has a height that iOS captures', () => {
      assert.ok((height / PAGE_SCALE) * IPHONE_SCALE < MAX_IPHONE_PIXEL_HEIGHT);
    });
  });
}
