import { useLayoutEffect, useRef, useState } from 'react';

/** The same functions under identities that never change, so that memoised children are not drawn again. */
export function useStable(functions) {
  const latest = useRef(functions);
  useLayoutEffect(() => {
    latest.current = functions;
  });
  // eslint-disable-next-line react-hooks/refs -- the ref is read when a function is called, not while rendering
  const [stable] = useState(() =>
    Object.fromEntries(Object.keys(functions).map((name) => [name, (...args) => latest.current[name](...args)])),
  );
  return stable;
}
