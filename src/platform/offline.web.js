/** Asks the browser to keep the records when space runs low, and the app's files for use offline. */
export function stayOnDevice() {
  navigator.storage.persist();
  // Only a finished build has a service worker. Without one the app still runs, as long as its server does.
  if (!__DEV__) navigator.serviceWorker.register('/sw.js').catch(() => {});
}
