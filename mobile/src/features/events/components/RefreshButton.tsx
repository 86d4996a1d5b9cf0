/** A phone pulls to refresh. */
export function RefreshButton(): null {
  return null;
}
