import { useState } from 'react';
import { findErrorCode } from '../../features/text.js';
import { describeNameError } from './ruleMessages.js';

/**
 * Validates a name field. A name that is too long shows its error at once, and an empty one only
 * after validateName(), which returns whether the name is valid.
 */
export function useNameValidation(name, schema, maxLength) {
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);
  const errorCode = findErrorCode(schema, name);
  const isErrorShown = hasFailedSubmit || errorCode === 'nameTooLong';

  function validateName() {
    setHasFailedSubmit(errorCode !== null);
    return errorCode === null;
  }

  return { nameError: isErrorShown ? describeNameError(errorCode, maxLength) : null, validateName };
}
