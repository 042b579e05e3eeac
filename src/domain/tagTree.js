import { parseTagPath, tagsAsOptions } from './links';
import { Refusal, parseFields } from './refusal';
import { nameColumns, parseFreeName } from './text';
import { withDescendants } from './trees';

/** The rows to update, as { id, fields }, so that a tag takes a name and a parent and its descendants follow. */
export function planTagChange(tags, { id, name: typed, parentId }) {
  const family = withDescendants(tags, id);
  const siblings = tags.filter((tag) => tag.id !== id && tag.parentId === parentId);
  const { name } = parseFields({
    name() {
      const [leaf, ...deeper] = parseTagPath(typed);
      if (deeper.length) throw new Refusal('directory.errors.slashInName');
      return parseFreeName(leaf, siblings);
    },
    parentId() {
      if (family.includes(parentId)) throw new Refusal('errors.ownAncestor');
    },
  });
  const own = { ...nameColumns(name), parentId };
  const moved = tagsAsOptions(tags.map((tag) => (tag.id === id ? { ...tag, ...own } : tag))).filter((tag) =>
    family.includes(tag.id),
  );
  // A path that could not be typed, because it is too deep, cannot be made by a move either.
  parseFields({ parentId: () => moved.forEach((tag) => parseTagPath(tag.name)) });
  return moved.map((tag) => ({ id: tag.id, fields: { ...(tag.id === id && own), path: tag.name } }));
}

/** The { id, path } of each tag whose stored path is no longer where it is. One that lies too deep is refused. */
export const planTagPaths = (tags) =>
  tagsAsOptions(tags)
    .filter(({ name, path }) => name !== path)
    .map(({ id, name }) => ({ id, path: parseTagPath(name) && name }));

/** The lines on show, from tags in tree order and the ids that are open. Each says whether it `hasChildren`. */
export function visibleTags(tags, openIds) {
  const lines = [];
  let deepestShown = 0;
  tags.forEach((tag, index) => {
    if (tag.depth > deepestShown) return;
    const isOpen = openIds.includes(tag.id);
    deepestShown = tag.depth + Number(isOpen);
    lines.push({ ...tag, isOpen, hasChildren: tags[index + 1]?.depth > tag.depth });
  });
  return lines;
}
