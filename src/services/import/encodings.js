import { ENCODINGS } from '../../domain/import/questions';
import { withoutNul } from '../../domain/text';
import { TextDecoder } from './textDecoder';

const SLICE_BYTES = 128 * 1024;
const SHOWN = { lines: 2, bytes: 120 };

/** The text, with every line ending as `\n`. Null if the bytes are not in that encoding, and it `isStrict`. */
export async function decode(bytes, encoding, isStrict, pace) {
  const decoder = new TextDecoder(encoding, { fatal: isStrict });
  const parts = [];
  let heldBack = '';
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    const stream = start + SLICE_BYTES < bytes.length;
    let part;
    try {
      part = heldBack + decoder.decode(bytes.subarray(start, start + SLICE_BYTES), { stream });
    } catch {
      return null;
    }
    heldBack = stream && part.endsWith('\r') ? '\r' : '';
    parts.push(withoutNul(heldBack ? part.slice(0, -1) : part).replace(/\r\n?/g, '\n'));
    await pace();
  }
  return parts.join('');
}

/** Shows the first lines that are not plain ASCII, as each encoding reads them. */
export function encodingQuestion(bytes) {
  const lines = [];
  for (let at = 0; at < bytes.length && lines.length < SHOWN.lines; at++) {
    if (bytes[at] < 0x80) continue;
    const start = Math.max(bytes.lastIndexOf(0x0a, at) + 1, at - SHOWN.bytes / 3);
    const lineEnd = bytes.indexOf(0x0a, at);
    at = lineEnd < 0 ? bytes.length : lineEnd;
    lines.push(bytes.subarray(start, Math.min(at, start + SHOWN.bytes)));
  }
  const options = Object.keys(ENCODINGS).map((value) => ({
    value,
    readings: lines.map((line) => ({ text: new TextDecoder(value).decode(line, { stream: true }).trim() })),
  }));
  // Unicode is always offered, for a file with a spoilt byte or two.
  const isPossible = ({ value, readings }) =>
    value === 'utf-8' || !readings.some(({ text }) => text.includes('\ufffd'));
  return { topic: 'encoding', options: options.filter(isPossible) };
}
