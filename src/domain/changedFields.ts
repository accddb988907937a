/** The body of a PATCH. Sending an unchanged field would undo another phone's change to it. */
export function pickChangedFields<Values extends Record<string, unknown>>(
  initialValues: Values,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
