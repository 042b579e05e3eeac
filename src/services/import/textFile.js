// Files of text: CSV with any separator, and Timewarrior's two kinds.
import { forEachPaced } from '../../domain/import/paced';
import * as timewarrior from '../../domain/import/timewarrior';
import { Refusal } from '../../domain/refusal';
import { readCsv } from './csv';
import { decode, encodingQuestion } from './encodings';
import { getBOMEncoding } from './textDecoder';

const HEAD_LENGTH = 16 * 1024;

async function readIntervals(intervals, toCells, { pace, countRow }) {
  const rows = [];
  await forEachPaced(intervals, pace, (interval, index) => {
    countRow(index, interval === '');
    rows.push(toCells(interval));
  });
  return timewarrior.timewarriorTable(rows);
}

function parseExport(text) {
  try {
    return [JSON.parse(text)].flat();
  } catch (cause) {
    throw new Refusal('import.errors.brokenJson', {}, { cause });
  }
}

function readText(text, work) {
  const head = text.slice(0, HEAD_LENGTH);
  if (!text.trim()) throw new Refusal('import.errors.emptyFile');
  if (timewarrior.isTimewarriorAside(head)) throw new Refusal('import.errors.notALog');
  if (timewarrior.isIntervalLog(head)) return readIntervals(text.split('\n'), timewarrior.parseIntervalLine, work);
  if (timewarrior.isIntervalExport(head)) return readIntervals(parseExport(text), timewarrior.cellsOfInterval, work);
  if (/^[\s[]*(\{\s*"|<[?!a-z])/i.test(head)) throw new Refusal('import.errors.unknownKind');
  return readCsv(text, work);
}

/** Text has hardly any control characters, and packed data has many. */
function isText(bytes) {
  const head = bytes.subarray(0, HEAD_LENGTH);
  return (
    getBOMEncoding(bytes) || head.filter((byte) => byte < 9 || (byte > 13 && byte < 27)).length <= 1 + head.length / 100
  );
}

/** Resolves to the file's `tables`, or to the `question` of its encoding and the `bytes` to read again with the answer. */
export async function readTextFile(bytes, work, answer) {
  if (!isText(bytes)) throw new Refusal('import.errors.unknownKind');
  const known = answer ?? getBOMEncoding(bytes);
  const text = await decode(bytes, known ?? 'utf-8', !known, work.pace);
  return text === null ? { bytes, question: encodingQuestion(bytes) } : { tables: [await readText(text, work)] };
}
