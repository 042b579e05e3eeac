import { create } from 'zustand';

export const useOverlays = create(() => ({ stack: [] }));

let lastKey = 0;

/**
 * Shows a sheet or dialog over everything else. The component gets `props` and `close(result)`;
 * the promise resolves to that result, which is undefined when it was dismissed.
 */
export function openOverlay(Component, props = {}) {
  return new Promise((resolve) => {
    const key = ++lastKey;
    const close = (result) => {
      useOverlays.setState(({ stack }) => ({ stack: stack.filter((overlay) => overlay.key !== key) }));
      resolve(result);
    };
    useOverlays.setState(({ stack }) => ({ stack: [...stack, { key, Component, props, close }] }));
  });
}

export const closeOverlays = () => useOverlays.getState().stack.forEach((overlay) => overlay.close());
