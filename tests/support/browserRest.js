/** Runs in the page, before the app: counts the calls that SQLite's worker has been sent, and has answered. */
export function countDatabaseCalls() {
  const calls = (window.databaseCalls = { sent: 0, answered: 0 });
  window.Worker = class extends window.Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => (calls.answered += 1));
    }

    postMessage(...args) {
      calls.sent += 1;
      super.postMessage(...args);
    }
  };
}

/** Waits until the database has had nothing to do for a few frames, in which the app has drawn what it read. */
export const comeToRest = (page) =>
  page.evaluate(async (quietFrames) => {
    const calls = window.databaseCalls;
    for (let quiet = 0; quiet < quietFrames;) {
      const sentBefore = calls.sent;
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      quiet = calls.sent === sentBefore && calls.answered === calls.sent ? quiet + 1 : 0;
    }
  }, 4);
