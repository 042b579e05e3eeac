import Papa from 'papaparse';
import { HEAD_ROWS, headerScore, isFilled } from '../../domain/import/layout';
import { mayHaveStrayQuotes, mendStrayQuotes } from '../../domain/import/strayQuotes';
import { Refusal } from '../../domain/refusal';

const CHUNK_LENGTH = 64 * 1024;
const HEAD_LENGTH = 8 * 1024;
const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];
const NO_CELLS = [];

function scoreSeparator(head, delimiter) {
  const { data, errors } = Papa.parse(head, { delimiter, newline: '\n', preview: HEAD_ROWS });
  const widths = data.map((cells) => cells.length).filter((width) => width > 1);
  return {
    delimiter,
    header: Math.max(0, ...data.filter((cells) => cells.length > 1).map(headerScore)),
    strayQuotes: data.flat().filter((cell) => /^ +"/.test(cell)).length + errors.length,
    evenCells: Math.max(0, ...widths.map((width) => width * widths.filter((other) => other === width).length)),
  };
}

/** The one that gives the best header. The library's own guess goes by even rows, which a title above them misleads. */
async function chooseSeparator(text, pace) {
  const scores = [];
  for (const delimiter of SEPARATORS) {
    scores.push(scoreSeparator(text.slice(0, HEAD_LENGTH), delimiter));
    await pace();
  }
  const splitting = scores.filter(({ evenCells }) => evenCells);
  const best = splitting.sort(
    (a, b) => b.header - a.header || a.strayQuotes - b.strayQuotes || b.evenCells - a.evenCells,
  );
  return (best[0] ?? scores[0]).delimiter;
}

/** Resolves to the `rows`, whether any had `strayQuotes`, and the index of the first in which one swallowed others. */
const parseCsv = (text, delimiter, { pace, countRow, advance }) =>
  new Promise((resolve, reject) => {
    const outcome = { rows: [], strayQuotes: false, brokenIndex: null };
    async function take({ data, errors }, parser) {
      parser.pause();
      for (const { row } of errors.filter((error) => data[error.row])) {
        outcome.strayQuotes = true;
        if (data[row].some((cell) => /\n.*\S/.test(cell))) outcome.brokenIndex ??= outcome.rows.length + row;
      }
      for (const cells of data) {
        const isBlank = !cells.some(isFilled);
        countRow?.(outcome.rows.length, isBlank);
        outcome.rows.push(isBlank ? NO_CELLS : cells);
      }
      advance?.(CHUNK_LENGTH);
      await pace();
      parser.resume();
    }
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (results, parser) => void take(results, parser).catch(reject),
      complete: () => resolve(outcome),
    });
  });

export async function readCsv(text, work) {
  const delimiter = await chooseSeparator(text, work.pace);
  let parsed = await parseCsv(text, delimiter, work);
  if (parsed.strayQuotes && mayHaveStrayQuotes(text))
    parsed = await parseCsv(await mendStrayQuotes(text, work.pace), delimiter, { pace: work.pace });
  if (parsed.brokenIndex !== null) throw new Refusal('import.errors.openQuote', { row: parsed.brokenIndex + 1 });
  return { rows: parsed.rows };
}
