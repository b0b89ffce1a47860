import { LIMITS } from './contract';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const LIMIT_VALUES = {
  imageMaxMegabytes: LIMITS.imageMaxBytes / BYTES_PER_MEGABYTE,
  imageMaxPixels: LIMITS.imageMaxPixels,
  videoMaxMegabytes: LIMITS.videoMaxBytes / BYTES_PER_MEGABYTE,
  videoMaxSeconds: LIMITS.videoMaxSeconds,
  importMaxMegabytes: LIMITS.importMaxBytes / BYTES_PER_MEGABYTE,
  importMaxRows: LIMITS.importMaxRows,
};

/** Returns the user's text for `error.code`, or a general sentence for any other value. */
export function getErrorMessage(t, error) {
  const fields = error?.fields ?? {};
  return t([`errors:code.${error?.code}`, 'errors:unexpected'], {
    ...LIMIT_VALUES,
    rowNumber: fields.rowNumber,
    fieldNames: Object.keys(fields).join(', '),
  });
}
