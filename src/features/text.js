import * as v from 'valibot';

/** Returns `text` in NFC, trimmed, with each run of control or white space as one space. */
export function normalizeText(text) {
  return text
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Returns a schema that normalizes a name and checks its length. Its messages are error codes. */
export function createNameSchema({ maxLength, isRequired = true }) {
  return v.pipe(
    v.string('nameNotText'),
    v.transform(normalizeText),
    v.minLength(isRequired ? 1 : 0, 'nameEmpty'),
    v.check(
      (name) => name.length <= maxLength || countCodePoints(name) <= maxLength,
      'nameTooLong',
    ),
  );
}

/** Returns the error code of the first rule of `schema` that `value` breaks, or null. */
export function findErrorCode(schema, value) {
  return v.safeParse(schema, value).issues?.[0].message ?? null;
}
