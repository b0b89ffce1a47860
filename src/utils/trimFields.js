export function trimFields(fields) {
  const trimValue = (value) => (typeof value === 'string' ? value.trim() : value);
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, trimValue(value)]),
  );
}
