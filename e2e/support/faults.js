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

/** Opens Teams with toFixed broken. That screen formats its figures with it, so its render throws. */
export function openFailingTeams(phone) {
  return phone.findControl('button', /^Current teams/).evaluate((button) => {
    Number.prototype.toFixed = () => {
      throw new Error('toFixed failed');
    };
    button.click();
  });
}
