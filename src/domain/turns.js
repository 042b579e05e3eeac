/** Makes `inTurn(work)`, which runs each work once those before it have ended, and resolves to what it does. */
export function takingTurns() {
  let last = Promise.resolve();
  const forget = () => {};
  return function inTurn(work) {
    const outcome = last.then(work);
    last = outcome.then(forget, forget);
    return outcome;
  };
}
