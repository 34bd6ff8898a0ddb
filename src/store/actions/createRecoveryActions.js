import { validateLoaded } from '../persistence/createChangeApplier.js';

export function createRecoveryActions({ getState, setState, storage }) {
  const omitKey = (items, recoveryKey) => items.filter((item) => item.recoveryKey !== recoveryKey);

  function dismissCorruptValue(recoveryKey) {
    setState({ corruptValues: omitKey(getState().corruptValues, recoveryKey) });
  }

  return {
    dismissCorruptValue,

    /** Resolves to the raw text. A copy from this run is in memory, so it needs no stored one. */
    async readRecoveryCopy(recoveryKey) {
      const corruptValue = getState().corruptValues.find(
        (item) => item.recoveryKey === recoveryKey,
      );
      const rawValue = corruptValue?.rawValue ?? (await storage.getItem(recoveryKey));
      if (rawValue === null) throw new Error(`recoveryKey ${recoveryKey} has no stored value`);
      return rawValue;
    },

    async deleteRecoveryCopy(recoveryKey) {
      validateLoaded(getState());
      await storage.removeItem(recoveryKey);
      dismissCorruptValue(recoveryKey);
      setState({ recoveryCopies: omitKey(getState().recoveryCopies, recoveryKey) });
    },
  };
}
