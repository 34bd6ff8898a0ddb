import * as v from 'valibot';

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

/** Returns the output of a valibot `schema` for `value`, or throws the invalidValue RuleError. */
export function parseValue(schema, value, parameter) {
  const { output, issues } = v.safeParse(schema, value, { abortEarly: true });
  if (!issues) return output;
  const path = [parameter, v.getDotPath(issues[0])].filter(Boolean).join('.');
  const message = `${path} is invalid (${issues[0].message}), received ${issues[0].received}`;
  throw new RuleError('invalidValue', message);
}
