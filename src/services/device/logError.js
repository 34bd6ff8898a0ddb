/** Writes a caught error to the device's own log, which the app never sends anywhere. */
export function logError(operation, error) {
  console.warn(`${operation} failed:`, error);
}
