/** A null value is one that is not stored. */
type StorageChange = { key: string | null; oldValue: string | null; newValue: string | null };

/** Hears what another copy of the app stores. A phone runs only one. Returns the function that stops listening. */
export function onStoredByOtherTab(_listener: (change: StorageChange) => void): () => void {
  return () => undefined;
}
