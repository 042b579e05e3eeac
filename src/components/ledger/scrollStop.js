/** A gesture that has become active takes the touch from the scroll view by itself. */
export function useScrollStop() {}
