import { EMOTION_FACES, linkedIds } from '../domain/block';
import { excerptOf } from '../domain/excerpts';
import { shortTagPath } from '../domain/links';
import { totalEntries } from '../domain/money';
import { searchKey } from '../domain/text';

const NOTE_START = 160;

const marksOf = ({ emotion, todoId }, names, format) => [
  emotion === null ? '' : EMOTION_FACES[emotion],
  todoId && format.t('block.todo', { title: names[todoId] }),
];

/** What a block holds, for wherever it is listed: the start of its note, and its other details on one line. */
export function summariseBlock(block, names, format) {
  const named = (kind) => format.list(linkedIds(block, kind).map((id) => names[id]));
  const details = [
    ...marksOf(block, names, format),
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

/** The same as excerpts, for a `page` of a list. What holds its `words` comes first, and money only if it counts. */
export function excerptBlock(block, { names, words, countedIds }, format) {
  const named = (kind) => linkedIds(block, kind).map((id) => names[id]);
  const holdsWord = (text) => words.some((word) => searchKey(text).includes(word));
  const details = [
    ...marksOf(block, names, format),
    ...block.entries
      .filter(({ id }) => countedIds.includes(id))
      .map((entry) => `${format.entry(entry)} ${entry.label}`.trim()),
    ...['person', 'place', 'item'].flatMap(named),
    ...named('tag').map((path) => `#${holdsWord(path) ? path : shortTagPath(path)}`),
    ...block.metrics
      .filter(({ metricId }) => holdsWord(names[metricId]))
      .map(({ metricId, value }) => `${names[metricId]} ${format.number(value)}`),
  ].filter(Boolean);
  const matching = details.filter(holdsWord);
  const inOrder = [...matching, ...details.filter((detail) => !matching.includes(detail))];
  return { note: excerptOf(block.note, words), details: excerptOf(inOrder.join(' · '), words, { isWhole: true }) };
}
