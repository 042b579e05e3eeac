// A directory of the origin's private file system stands in for the one that the browser's folder picker would give.
const NAME = 'My backups';

/** While `localStorage.folderPermission` is 'prompt', the folder needs asking for, as after a page was closed. */
export const installFolderPicker = (page) =>
  page.addInitScript((name) => {
    globalThis.showDirectoryPicker = async () => {
      if (!navigator.userActivation.isActive)
        throw new DOMException('Must be handling a user gesture', 'SecurityError');
      return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
    };
    FileSystemHandle.prototype.queryPermission = async () => localStorage.folderPermission ?? 'granted';
    FileSystemHandle.prototype.requestPermission = async () => (localStorage.folderPermission = 'granted');
  }, NAME);

/** The paths of all files in the folder. */
export const listFolder = (page) =>
  page.evaluate(async (name) => {
    async function walk(folder, prefix) {
      const paths = [];
      for await (const entry of folder.values()) {
        const path = prefix + entry.name;
        paths.push(...(entry.kind === 'file' ? [path] : await walk(entry, `${path}/`)));
      }
      return paths;
    }
    return (await walk(await (await navigator.storage.getDirectory()).getDirectoryHandle(name), '')).sort();
  }, NAME);

export const removeFolder = (page) =>
  page.evaluate(async (name) => (await navigator.storage.getDirectory()).removeEntry(name, { recursive: true }), NAME);
