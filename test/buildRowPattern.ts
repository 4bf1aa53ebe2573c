/** Matches the accessible name of a list row, which starts with the record's name and a comma. */
export function buildRowPattern(name: string): RegExp {
  return new RegExp(`^${name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')},`);
}
