// Usage: npm run screenshots [-- namePattern]. Writes to e2e/output/.
import { mkdir, writeFile } from 'node:fs/promises';
import { IMAGE_STATES } from './states/imageStates.js';
import { enterState, SCREEN_STATES } from './states/screenStates.js';
import { PHONE_SIZES, startPreview } from './support/startPreview.js';

const OUTPUT_DIRECTORY = `${import.meta.dirname}/output`;
const namePattern = new RegExp(process.argv[2] ?? '');
const preview = await startPreview();

async function captureStates(states, directoryName, size, capture) {
  const directory = `${OUTPUT_DIRECTORY}/${directoryName}`;
  await mkdir(directory, { recursive: true });
  for (const [name, state] of Object.entries(states)) {
    if (!namePattern.test(`${directoryName}/${name}`)) continue;
    const driver = await preview.openApp({ ...state, size });
    await enterState(driver, state);
    await writeFile(`${directory}/${name}.png`, await capture(driver));
    await driver.close();
  }
}

const captureScreen = (driver) => driver.page.screenshot();
const captureSharedImage = async (driver) => (await driver.receiveFile('Share image')).bytes;

try {
  await Promise.all([
    ...Object.values(PHONE_SIZES).map((size) =>
      captureStates(SCREEN_STATES, `${size.width}x${size.height}`, size, captureScreen),
    ),
    captureStates(IMAGE_STATES, 'shared', PHONE_SIZES.regular, captureSharedImage),
  ]);
} finally {
  await preview.close();
}
console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
