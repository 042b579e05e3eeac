// Gets SQLite to open what is left of a ledger. It works on the file's bytes in memory, and never on the file.
import { isTableSound, selectLayout, selectVersion, tablesIn } from '../../db/integrity';
import { MIGRATIONS, migrate } from '../../db/migrate';
import { insertLayout } from '../../db/salvage';
import { withSnapshot } from './snapshot';

const HEADER_BYTES = 100;
// Where the header gives the number of pages. At zero, SQLite goes by the file's length.
const PAGE_COUNT_BYTES = [28, 32];
const LENIENT = 'PRAGMA writable_schema = ON; PRAGMA cell_size_check = ON';

/** The file in whole pages, with its first `length` bytes from the only page of an empty database. */
function withNewStart(bytes, emptyPage, length) {
  const patched = new Uint8Array(Math.ceil(bytes.length / emptyPage.length) * emptyPage.length);
  patched.set(bytes);
  patched.set(emptyPage.subarray(0, length));
  return patched.fill(0, ...PAGE_COUNT_BYTES);
}

/** The { version, layout } of a database, and then of what each later migration makes of it. */
async function loadLayouts(db) {
  const layouts = [];
  for (let version = Math.max(1, await db.read(selectVersion)); version <= MIGRATIONS.length; version++) {
    await migrate(db, MIGRATIONS.slice(0, version));
    layouts.push({ version, layout: await db.read(selectLayout) });
    // The app does this now and then. It moves every table, to places that depend only on the schema.
    await db.read((sql) => sql.exec('VACUUM'));
    layouts.push({ version, layout: await db.read(selectLayout) });
  }
  return layouts;
}

/** A ledger may have begun at any version, and its tables lie differently for each. */
async function loadNewLayouts(devices, emptyPage) {
  const layouts = [];
  for (let first = MIGRATIONS.length; first > 0; first--) {
    const beginAtFirst = (db) => migrate(db, MIGRATIONS.slice(0, first)).then(() => loadLayouts(db));
    layouts.push(...(await withSnapshot(devices, emptyPage, beginAtFirst)));
  }
  return layouts;
}

const declarationsOf = (layout) => `${layout.map(({ name, sql }) => name + sql).sort()}`;

/** How many of a borrowed layout's tables are found where it says. A share would favour older ones, which have fewer. */
async function countFitting(sql, layout) {
  let count = 0;
  for (const { name } of tablesIn(layout)) if (await isTableSound(sql, name).catch(() => false)) count += 1;
  return count;
}

/**
 * Resolves to what `work({ db, version })` does with the damaged file, or `work(null)` if no table can be found in it.
 * Its header is always replaced. If its schema is lost too, that is borrowed from the safety copy or a new ledger.
 */
export async function withDamagedFile(devices, { bytes, copyBytes, emptyPage }, work) {
  if (bytes.length <= emptyPage.length) return work(null);
  const newLayouts = await loadNewLayouts(devices, emptyPage);
  const withOwnSchema = (use) => withSnapshot(devices, withNewStart(bytes, emptyPage, HEADER_BYTES), use, LENIENT);
  const withBorrowed = (layout, use) =>
    withSnapshot(
      devices,
      withNewStart(bytes, emptyPage, emptyPage.length),
      (db) => db.read((sql) => insertLayout(sql, layout)).then(() => use(db)),
      LENIENT,
    );

  const own = await withOwnSchema((db) => db.read(selectLayout).then(declarationsOf)).catch(() => null);
  const known = newLayouts.find(({ layout }) => declarationsOf(layout) === own);
  if (known) return withOwnSchema((db) => work({ db, version: known.version }));

  const copyLayouts = copyBytes ? await withSnapshot(devices, copyBytes, loadLayouts) : [];
  // A ledger is never older than its copy.
  const recentLayouts = newLayouts.filter(({ version }) => version >= (copyLayouts[0]?.version ?? 0));
  let best = { fit: 0 };
  for (const lent of [...copyLayouts, ...recentLayouts]) {
    const fit = await withBorrowed(lent.layout, (db) => db.read((sql) => countFitting(sql, lent.layout)));
    if (fit > best.fit) best = { ...lent, fit };
    if (fit === tablesIn(lent.layout).length && lent.version === MIGRATIONS.length) break;
  }
  return best.fit ? withBorrowed(best.layout, (db) => work({ db, version: best.version })) : work(null);
}
