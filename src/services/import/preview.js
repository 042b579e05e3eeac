import { selectCategories } from '../../db/categories';
import { selectAllUpkeep, selectItemNames, selectLedgerMark, selectSpanPairs } from '../../db/imports';
import { selectProfile } from '../../db/profile';
import { layOut } from '../../domain/import/layout';
import { createRowCounter } from '../../domain/import/limits';
import { planImport } from '../../domain/import/plan';
import { OpenQuestion, createAsker } from '../../domain/import/questions';
import { chooseSampleDate, withPieces } from '../../domain/import/sampleDay';
import { Refusal } from '../../domain/refusal';
import { sumOf } from '../../domain/spans';
import { offsetAt } from '../../domain/zones';
import { momentOf, todayOf } from '../environment';
import { loadDay } from '../ledgerReads';
import { createPace } from '../transfer/pace';
import { trackProgress } from '../transfer/progress';
import { settleEncoding } from './files';

const PAGE_BLOCKS = 5000;
// How many times the planner goes through a sheet's rows.
const PASSES = 9;

/** The time that is recorded, as spans that do not touch. */
async function selectRecorded(sql, pace) {
  const spans = [];
  for (let afterSec = Number.MIN_SAFE_INTEGER; afterSec !== undefined;) {
    const pairs = await selectSpanPairs(sql, afterSec, PAGE_BLOCKS);
    for (const [startSec, endSec] of pairs) {
      if (spans[spans.length - 1]?.endSec === startSec) spans[spans.length - 1].endSec = endSec;
      else spans.push({ startSec, endSec });
    }
    afterSec = pairs[PAGE_BLOCKS - 1]?.[0];
    await pace();
  }
  return spans;
}

const selectLedger = async (sql, nowSec, pace) => ({
  currency: (await selectProfile(sql)).currency,
  recorded: await selectRecorded(sql, pace),
  categories: await selectCategories(sql),
  items: await selectItemNames(sql),
  upkeep: await selectAllUpkeep(sql),
  mark: await selectLedgerMark(sql, nowSec),
});

async function plan(env, files, { columns, zone = env.clock.zone() }, { ask, signal, onProgress }) {
  if (Number.isNaN(offsetAt(0, zone))) throw new Refusal('import.errors.unknownZone');
  const rest = createPace(signal);
  const { nowSec } = momentOf(env);
  const [sheets, unread, countRow] = [[], [], createRowCounter()];
  for (const chosen of files) {
    const { name, tables = [], problem } = await settleEncoding(chosen, { ask, pace: rest, countRow });
    if (problem) unread.push({ file: name, problem });
    for (const table of tables) sheets.push(layOut({ ...table, file: name }, columns));
    await rest();
  }
  const advance = trackProgress(onProgress, PASSES * sumOf(sheets, (sheet) => sheet.rows.length));
  function pace(count) {
    advance(count);
    return rest();
  }
  const ledger = await env.db.read((sql) => selectLedger(sql, nowSec, rest));
  const planned = await planImport(sheets, ledger, {
    zone,
    nowSec,
    today: todayOf(env),
    currency: ledger.currency,
    ask,
    pace,
  });
  const date = planned.pieces.length > 0 && chooseSampleDate(planned.pieces, env.clock.zone());
  const sampleDay = date ? withPieces(await loadDay(env, date), planned.pieces) : null;
  return { ...planned, unread, sampleDay, plannedSec: nowSec, mark: ledger.mark };
}

/**
 * What importing the files would do. It changes nothing. `choices` are the keeper's: `answers` by a question's key,
 * `columns` by a sheet's, and the `zone`. Resolves to the first open `question`, or to the `plan` and what was `answered`.
 */
export async function loadImportPreview(env, files, choices = {}, progress = {}) {
  const { ask, answered } = createAsker(choices.answers ?? {});
  try {
    return { plan: await plan(env, files, choices, { ...progress, ask }), answered: [...answered.values()] };
  } catch (error) {
    if (error instanceof OpenQuestion) return { question: error.question };
    throw error;
  }
}
