/** Lets the previous step's animations, writes and list rendering finish. */
export const IDLE_DELAY_MS = 800;

/**
 * Runs in the page. Sets window.response to a promise of the milliseconds from the next event of
 * eventType to the end of the first frame in which the elements matching `selector` have changed.
 */
function observeResponse({ eventType, selector }) {
  const readState = () =>
    [...document.querySelectorAll(selector)]
      .map((element) => `${element.ariaChecked} ${element.textContent}`)
      .join();
  const initialState = readState();

  window.response = new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error(`${selector} did not change within 15 s`)), 15_000);

    function waitForChange(startTime) {
      requestAnimationFrame(() => {
        if (readState() === initialState) waitForChange(startTime);
        // A task posted from an animation frame runs once that frame has been rendered.
        else setTimeout(() => resolve(performance.now() - startTime));
      });
    }
    const options = { capture: true, once: true };
    window.addEventListener(eventType, (event) => waitForChange(event.timeStamp), options);
  });
}

/** Runs in the page. The picker's input is not in the document, so its events reach no listener. */
function emitFileReadEvents() {
  const { arrayBuffer } = Blob.prototype;
  Blob.prototype.arrayBuffer = function readAndEmit() {
    window.dispatchEvent(new Event('fileread'));
    return arrayBuffer.call(this);
  };
}

/** Returns functions that each time one step on `driver` and record it in durationsByStep. */
export function createStepTimer({ page, findControl }) {
  const durationsByStep = {};

  function recordDuration(step, duration) {
    durationsByStep[step] = [...(durationsByStep[step] ?? []), duration];
  }

  /** Locates the control now, so that the search is not part of the measurement. */
  async function prepareTap(name, role = 'button') {
    await page.waitForTimeout(IDLE_DELAY_MS);
    await findControl(role, name).scrollIntoViewIfNeeded();
    const { x, y, width, height } = await findControl(role, name).boundingBox();
    return () => page.touchscreen.tap(x + width / 2, y + height / 2);
  }

  async function recordResponse(step, selector, eventType, act) {
    await page.evaluate(observeResponse, { eventType, selector });
    await act();
    recordDuration(step, await page.evaluate(() => window.response));
  }

  return {
    durationsByStep,

    async timeStart(step) {
      await page.waitForTimeout(IDLE_DELAY_MS);
      await page.evaluate(emitFileReadEvents);
      const readPaintTime = () =>
        performance.getEntriesByName('first-contentful-paint')[0].startTime;
      recordDuration(step, await page.evaluate(readPaintTime));
    },

    async timeTap(step, selector, name, role) {
      await recordResponse(step, selector, 'pointerup', await prepareTap(name, role));
    },

    async timeEvent(step, selector, eventType, act) {
      await page.waitForTimeout(IDLE_DELAY_MS);
      await recordResponse(step, selector, eventType, act);
    },

    async timeDownload(step, name) {
      const tap = await prepareTap(name);
      const startTime = performance.now();
      await Promise.all([page.waitForEvent('download'), tap()]);
      recordDuration(step, performance.now() - startTime);
    },
  };
}
