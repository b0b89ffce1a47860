/** Returns the largest size with `aspectRatio` that fits inside `frame`. */
export function fitInside(frame, aspectRatio) {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

function clampOffset(offset, contentLength, frameLength) {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - frameLength) / 2);
  return maxOffset === 0 ? 0 : Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Limits the offsets of `{scale, x, y}` so that no edge of `content` moves into `frame`. */
export function clampTransform({ scale, x, y }, content, frame) {
  'worklet';
  return {
    scale,
    x: clampOffset(x, content.width * scale, frame.width),
    y: clampOffset(y, content.height * scale, frame.height),
  };
}

/** Changes `transform` to `scale`, keeping what lies under `focalPoint` of `frame` in position. */
export function scaleAround(transform, scale, focalPoint, frame) {
  'worklet';
  const factor = scale / transform.scale;
  const focalX = focalPoint.x - frame.width / 2;
  const focalY = focalPoint.y - frame.height / 2;
  return {
    scale,
    x: focalX - (focalX - transform.x) * factor,
    y: focalY - (focalY - transform.y) * factor,
  };
}
