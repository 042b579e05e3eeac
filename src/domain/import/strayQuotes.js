// Until October 2024, Simple Time Tracker did not double the quotes inside a comment, so its files were not valid CSV.
import { forEachPaced } from './paced';

const TIMES = '\\d{4}-[^,\\n]+,\\d{4}-[^,\\n]+';
const COLUMNS_TO_COMMENT = 4;

export const mayHaveStrayQuotes = (text) => text.startsWith('activity name,time started,time ended,comment');

/** The text with those quotes doubled. A comment is all between a record's times and its last columns. */
export async function mendStrayQuotes(text, pace) {
  const later = text.slice(0, text.indexOf('\n')).split(',').length - COLUMNS_TO_COMMENT;
  const begins = new RegExp(`^[^\\n]*?,${TIMES},`);
  const record = new RegExp(`^([^\\n]*?,${TIMES},")([^]*)("(?:,"[^"\\n]*"|,[^",\\n]*){${later}}\\s*)$`);
  const records = [];
  await forEachPaced(text.split('\n'), pace, (line) => {
    if (!records.length || begins.test(line)) records.push(line);
    else records[records.length - 1] += `\n${line}`;
  });
  await forEachPaced(records, pace, (written, index) => {
    const [, before, comment = '', after] = record.exec(written) ?? [];
    if (comment.replaceAll('""', '').includes('"')) records[index] = before + comment.replaceAll('"', '""') + after;
  });
  return records.join('\n');
}
