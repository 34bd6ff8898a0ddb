const CALL_TIMEOUT_MS = 5000;
const METHOD_NAMES = ['getItem', 'setItem', 'removeItem', 'getAllKeys'];

/** Returns `storage` with calls that reject when they have not settled within CALL_TIMEOUT_MS. */
export function limitCallDuration(storage) {
  const createMethod =
    (name) =>
    async (...parameters) => {
      let timeout;
      const expiry = new Promise((resolve, reject) => {
        const rejectCall = () =>
          reject(new Error(`${name} did not settle within ${CALL_TIMEOUT_MS} ms`));
        timeout = setTimeout(rejectCall, CALL_TIMEOUT_MS);
      });
      try {
        return await Promise.race([storage[name](...parameters), expiry]);
      } finally {
        clearTimeout(timeout);
      }
    };
  return Object.fromEntries(METHOD_NAMES.map((name) => [name, createMethod(name)]));
}
