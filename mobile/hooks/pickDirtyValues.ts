/**
 * Returns the `values` that the user edited, given react-hook-form's `dirtyFields`. Saving any other
 * field would overwrite a change that another phone made while the form was open.
 */
export function pickDirtyValues<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const dirtyValues: Partial<Values> = {};
  for (const name in values) {
    if (dirtyFields[name]) dirtyValues[name] = values[name];
  }
  return dirtyValues;
}
