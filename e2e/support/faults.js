// Each function makes one browser API fail or stall, to bring the app into a fault or busy state.

export function failStorageWrites({ page }) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('setItem failed');
    };
  });
}

/** Returns a beforeLoad function. */
export function createReadFailure(failingKey) {
  return ({ page }) =>
    page.addInitScript((key) => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function getItemOrFail(requestedKey) {
        if (requestedKey === key) throw new Error(`getItem failed for key ${key}`);
        return getItem.call(this, requestedKey);
      };
    }, failingKey);
}

export function failSharing({ page }) {
  return page.evaluate(() => {
    HTMLAnchorElement.prototype.click = () => {
      throw new Error('click failed');
    };
  });
}

/** A capture waits for the next animation frame, which then never comes. */
export function stallCapture({ page }) {
  return page.evaluate(() => {
    window.requestAnimationFrame = () => 0;
  });
}

/** Opens Teams with toFixed(1) broken for fractions, which only that screen formats. */
export async function openFailingTeams(driver) {
  await driver.page.evaluate(() => {
    const { toFixed } = Number.prototype;
    Number.prototype.toFixed = function formatOrFail(decimalCount) {
      if (decimalCount === 1 && this % 1 !== 0) throw new Error(`toFixed failed for ${this}`);
      return toFixed.call(this, decimalCount);
    };
  });
  await driver.tap(/^Current teams/);
  await driver.waitForText('Something went wrong');
}
