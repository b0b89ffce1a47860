const AREA_PATH_PATTERN = /\/area\/([\w-]+)$/;

export function buildQrPayload(qrToken) {
  return `hospitalissue://area/${qrToken}`;
}

/** Returns the `qrToken` of a link that the system delivered, whatever its scheme, or null. */
export function parseAreaLink(url) {
  return url?.match(AREA_PATH_PATTERN)?.[1] ?? null;
}

/**
 * Returns the `qrToken` of an area payload, or null for any other text. The token may still be
 * unregistered or of the wrong length.
 */
export function parseQrPayload(payload) {
  const qrToken = parseAreaLink(payload);
  return payload === buildQrPayload(qrToken) ? qrToken : null;
}
