import { listRecoveryCopies } from '../persistence/recoveryKeys.js';

export function createRecoveryActions({ getState, setState, writer, storage }) {
  async function loadRecoveryCopies() {
    await writer.flush();
    // The copies stay stored when listing them fails, and the next call lists them again.
    const storageKeys = await storage.getAllKeys().catch(() => null);
    if (storageKeys) setState({ recoveryCopies: listRecoveryCopies(storageKeys) });
  }

  function dismissCorruptValue(recoveryKey) {
    const corruptValues = getState().corruptValues.filter(
      (value) => value.recoveryKey !== recoveryKey,
    );
    setState({ corruptValues });
  }

  return {
    loadRecoveryCopies,
    dismissCorruptValue,

    readRecoveryCopy: (recoveryKey) => storage.getItem(recoveryKey),

    async deleteRecoveryCopy(recoveryKey) {
      await storage.removeItem(recoveryKey);
      dismissCorruptValue(recoveryKey);
      await loadRecoveryCopies();
    },
  };
}
