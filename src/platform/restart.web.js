/** Loads the page again, which drops every cache, and mends SQLite's worker: that stays broken after a failed start. */
export async function restartApp() {
  location.replace('/');
}
