import { useServices } from '../../services/ServicesContext.js';
import { useActions } from '../../store/StoreContext.js';
import { formatFileName } from './format.js';
import { useShareTask } from './useShareTask.js';

/** Returns { errorMessage, shareCopy }. shareCopy takes a corrupt value or a recovery copy. */
export function useRecoveryShare() {
  const { writeSharedFile } = useServices();
  const { readRecoveryCopy } = useActions();
  const { shareCreatedFile, hasFailed } = useShareTask();

  function shareCopy({ sourceKey, recoveryKey }) {
    const fileName = formatFileName(`recovered-${sourceKey}`, 'txt');
    return shareCreatedFile(
      async () => writeSharedFile(fileName, await readRecoveryCopy(recoveryKey)),
      'text/plain',
    );
  }

  return { errorMessage: hasFailed ? 'The copy could not be shared. Try again.' : null, shareCopy };
}
