/**
 * An action that a rule or limit of the app refuses. `message` is for programmers; screens build
 * the user's message from `code` and `details`.
 */
export class RuleError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
    this.details = details;
  }
}
