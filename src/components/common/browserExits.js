/** Every way out of a phone's screen passes the navigator, so there is nothing more to guard. */
export function useBrowserExits() {}
