import { LIMITS } from './contract';

/** Returns the user's text for `error.code`, or a general sentence for any other value. */
export function getErrorMessage(t, error) {
  const fields = error?.fields ?? {};
  return t([`errors:code.${error?.code}`, 'errors:unexpected'], {
    ...LIMITS,
    rowNumber: fields.rowNumber,
    fieldNames: Object.keys(fields).join(', '),
  });
}
