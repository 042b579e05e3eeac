import { create } from 'zustand';

/** `byKey` holds every draft, stored or about to be. `openKeys` are those of open forms; `savingKey` is being saved. */
export const useDrafts = create(() => ({ byKey: {}, openKeys: [], savingKey: null }));

/** Returns the function that takes the mark off again. */
export function markOpen(key) {
  useDrafts.setState(({ openKeys }) => ({ openKeys: [...openKeys, key] }));
  return () =>
    useDrafts.setState(({ openKeys }) => ({ openKeys: openKeys.filter((_, at) => at !== openKeys.indexOf(key)) }));
}

/** The drafts whose form is not open, the newest first. */
export const waitingDrafts = ({ byKey, openKeys }) =>
  Object.values(byKey)
    .filter(({ key }) => !openKeys.includes(key))
    .sort((a, b) => b.savedSec - a.savedSec);
