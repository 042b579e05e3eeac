// Ways to damage a database's bytes. Each returns new bytes.
import { openSqliteHandle } from './sqliteHandle';

export const PAGE_BYTES = 4096;

/** The numbers of the pages that `where` picks from dbstat, in the order of their tree. */
export function findPages(bytes, where) {
  const { raw } = openSqliteHandle(Buffer.from(bytes));
  const pages = raw.prepare(`SELECT pageno FROM dbstat WHERE ${where} ORDER BY name, path`).pluck().all();
  raw.close();
  return [...pages];
}

export const findLeaves = (bytes, name) => findPages(bytes, `name = '${name}' AND pagetype = 'leaf'`);

/** `byteAt(offset)` gives what is written, which is zeros by default. */
export function overwritePages(bytes, pages, byteAt = () => 0) {
  const damaged = Buffer.from(bytes);
  for (const page of pages) {
    for (let offset = 0; offset < PAGE_BYTES; offset++) damaged[(page - 1) * PAGE_BYTES + offset] = byteAt(offset);
  }
  return damaged;
}

export const cutShort = (bytes, length = PAGE_BYTES) => Buffer.from(bytes.subarray(0, bytes.length - length));

const pagesOf = (where, pick) => (bytes) => overwritePages(bytes, pick(findPages(bytes, where)));

/** Each of these gives a way to zero one page of a table or an index. */
export const leafOf = (name) =>
  pagesOf(`name = '${name}' AND pagetype = 'leaf'`, (pages) => [pages[pages.length >> 1]]);
export const interiorOf = (name) => pagesOf(`name = '${name}' AND pagetype = 'internal'`, ([root]) => [root]);
export const overflowOf = (name, place) =>
  pagesOf(`name = '${name}' AND pagetype = 'overflow'`, (pages) => [pages.at(place)]);
