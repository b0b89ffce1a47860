const IDENTIFIER_PATTERN = /^\w{1,40}$/;
const STACK_FRAME_PATTERN = /^\s+at .+(:\d+:\d+\)?|\(native\))$/;

function readIdentifier(value) {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : undefined;
}

function readStackFrames(error) {
  if (typeof error?.stack !== 'string') {
    return [];
  }
  // The stack starts with the message, which may have lines that look like frames.
  const messageLineCount = String(error.message).split('\n').length;
  const lines = error.stack.split('\n').slice(messageLineCount);
  return lines.filter((line) => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns an Error with only the name, code and stack frames of `error`, which may be any thrown
 * value. Messages and other properties can quote descriptions, tokens and request bodies.
 */
export function redactError(error) {
  const name = readIdentifier(error?.name) ?? 'Error';
  const redactedError = new Error(readIdentifier(error?.code) ?? name);
  redactedError.name = name;
  redactedError.stack = [String(redactedError), ...readStackFrames(error)].join('\n');
  return redactedError;
}
