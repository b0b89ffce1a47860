/** Returns the first error of a TanStack Form field as text, or undefined if it has none. */
export function getFieldError(field) {
  return field.state.meta.errors[0]?.message;
}
