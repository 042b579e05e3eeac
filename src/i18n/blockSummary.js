import { EMOTION_FACES, linkedIds } from '../domain/block';
import { shortTagPath } from '../domain/links';
import { totalEntries } from '../domain/money';

const NOTE_START = 160;

/** What a block holds, for wherever it is listed: the start of its note, and its other details on one line. */
export function summariseBlock(block, names, format) {
  const named = (kind) => format.list(linkedIds(block, kind).map((id) => names[id]));
  const details = [
    block.emotion === null ? '' : EMOTION_FACES[block.emotion],
    block.todoId && format.t('block.todo', { title: names[block.todoId] }),
    ...totalEntries(block.entries).map(format.entry),
    named('person'),
    named('place'),
    named('item'),
    linkedIds(block, 'tag')
      .map((id) => `#${shortTagPath(names[id])}`)
      .join(' '),
  ];
  return {
    note: [...block.note.slice(0, NOTE_START * 2)].slice(0, NOTE_START).join('').replace(/\s+/g, ' '),
    details: details.filter(Boolean).join(' · '),
  };
}
