import { ENCODINGS } from '../../domain/import/questions';

/** A file's name, with that of the sheet in it. */
export const sheetTitle = ({ file, sheetName }) => (sheetName ? `${file} · ${sheetName}` : file);

export const zoneTitle = (zone) => zone.replaceAll('_', ' ').replaceAll('/', ' / ');

/** One of a question's answers. */
export function answerTitle({ t }, topic, value) {
  if (topic === 'mark') return t(value === '.' ? 'import.decimalPoint' : 'import.decimalComma');
  return ['year', 'currency'].includes(topic)
    ? String(value)
    : t(`import.answers.${topic}.${ENCODINGS[value] ?? value}`);
}

/** A cell as an answer would read it: `03/04/2026 → 3 Apr 2026`. */
export function describeReading(format, { text, date, hasYear, seconds, amount }) {
  if (date === null || amount?.error) return `${text} → ${format.t('import.reasons.unreadable')}`;
  const read =
    (date && format.date(date, hasYear ? 'medium' : 'short')) ??
    (seconds && format.duration(seconds)) ??
    (amount && format.money(amount.amountMinor, amount.currency));
  return read ? `${text} → ${read}` : text;
}
