/** Returns the first error of a TanStack Form field as text, or undefined if it has none. */
export function getFieldError(field) {
  const [error] = field.state.meta.errors;
  // A schema reports an object; a validator function reports a string.
  return error?.message ?? error;
}
