import { ApiError } from './ApiError';
import { sendRequest } from './client';
import { LIMITS } from './contract';
import { importAreas200Response, importStaff200Response } from './generated/schemas';

const IMPORT_TIMEOUT_MS = 60_000;
const RESULT_SCHEMAS = { areas: importAreas200Response, staff: importStaff200Response };

/** Sends `bytes` undecoded. It is null for a file that the picker found too large to read. */
export async function importCsv({ resource, bytes, dryRun }) {
  if (bytes === null || bytes.byteLength > LIMITS.importMaxBytes) {
    throw new ApiError('csv_too_large');
  }
  return sendRequest({
    method: 'POST',
    url: `/${resource}/import`,
    params: { dryRun },
    headers: { 'Content-Type': 'text/csv' },
    // axios sends the whole buffer behind a view, so the viewed range is copied first.
    data: new Uint8Array(bytes).buffer,
    timeout: IMPORT_TIMEOUT_MS,
    schema: RESULT_SCHEMAS[resource],
  });
}
