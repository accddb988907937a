/** Removes `value` if it is selected, and otherwise appends it. */
export function toggleValue<Value>(selectedValues: Value[], value: Value): Value[] {
  return selectedValues.includes(value)
    ? selectedValues.filter((selectedValue) => selectedValue !== value)
    : [...selectedValues, value];
}
