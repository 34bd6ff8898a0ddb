import { useServices } from '../../services/ServicesContext.js';
import { useActions } from '../../store/StoreContext.js';
import { formatFileName } from './format.js';
import { useShareTask } from './useShareTask.js';

/** Returns useShareTask's state and shareCopy(copy), for a corrupt value or a recovery copy. */
export function useRecoveryShare() {
  const { writeSharedFile } = useServices();
  const { readRecoveryCopy } = useActions();
  const { shareCreatedFile, ...status } = useShareTask();

  function shareCopy({ sourceKey, recoveryKey, rawValue }) {
    const fileName = formatFileName(`recovered-${sourceKey}`, 'txt');
    return shareCreatedFile(
      async () => writeSharedFile(fileName, rawValue ?? (await readRecoveryCopy(recoveryKey))),
      'text/plain',
    );
  }

  return { ...status, shareCopy };
}
