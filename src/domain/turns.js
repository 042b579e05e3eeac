/** Makes `inTurn(work)`, which runs each work once those before it have ended, and resolves to what it does. */
export function takingTurns() {
  let last = Promise.resolve();
  const forget = () => {};
  return function inTurn(work) {
    const outcome = last.then(work);
    // The result is dropped here, or a whole snapshot would be held until the next turn.
    last = outcome.then(forget, forget);
    return outcome;
  };
}
