import { MEGABYTE } from '../backup';
import { Refusal } from '../refusal';

/** For all the files of one import together. A workbook is packed, so it may unpack to more than `bytes`. */
export const IMPORT_LIMITS = { bytes: 100 * MEGABYTE, unpackedBytes: 400 * MEGABYTE, rows: 500_000, categories: 1000 };

// Excel pads a sheet with blank rows up to its last.
const LAST_SHEET_ROW = 1_048_576;
// For titles, headers and totals, which are not entries.
const SPARE_ROWS = 100;

export const tooLarge = () => new Refusal('import.errors.tooLarge', { megabytes: IMPORT_LIMITS.bytes / MEGABYTE });

/** Returns `countRow(index, isBlank)`, which refuses the first row past the limit. */
export function createRowCounter() {
  let count = 0;
  return (index, isBlank) => {
    if (!isBlank) count += 1;
    if (count > IMPORT_LIMITS.rows + SPARE_ROWS || index > LAST_SHEET_ROW)
      throw new Refusal('import.errors.tooManyRows', { limit: IMPORT_LIMITS.rows });
  };
}

/** A limit stops the whole import, where any other fault only leaves its own file out. */
export const isPastLimit = ({ code }) => ['import.errors.tooLarge', 'import.errors.tooManyRows'].includes(code);
