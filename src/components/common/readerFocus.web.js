/** A browser's screen reader finds a dialog by its role. */
export function useReaderFocus() {}
