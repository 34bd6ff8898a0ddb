const RECOVERY_KEY_PATTERN = /^recovery\/(\w+)\/(.+)$/;

export function createRecoveryKey(sourceKey, timestamp) {
  return `recovery/${sourceKey}/${timestamp}`;
}

/** Returns { recoveryKey, sourceKey, createdAt } for each recovery key among storageKeys. */
export function listRecoveryCopies(storageKeys) {
  return storageKeys.flatMap((recoveryKey) => {
    const match = RECOVERY_KEY_PATTERN.exec(recoveryKey);
    return match ? [{ recoveryKey, sourceKey: match[1], createdAt: match[2] }] : [];
  });
}
