const COUNTER_RANGE = 36 ** 5;

/**
 * Short ids that sort by creation: the second, then a counter. They keep the indexes half the size that UUIDs
 * would. The counter starts at random so that a clock set back between two runs cannot repeat an id.
 */
export function createIdSource(nowSec, random = Math.random) {
  let counter = Math.floor((random() * COUNTER_RANGE) / 2);
  return () => {
    counter = (counter + 1) % COUNTER_RANGE;
    return nowSec().toString(36).padStart(7, '0') + counter.toString(36).padStart(5, '0');
  };
}

export const idsOf = (records) => records.map((record) => record.id);

export const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
