const clock = (minute) => [minute / 60, minute % 60].map((part) => String(Math.floor(part)).padStart(2, '0')).join(':');

/** A block for each minute from midnight to 18:00: Work on the even ones, and Reading on the odd. */
export async function seedMinuteBlocks(ledger) {
  for (let minute = 0; minute < 18 * 60; minute++)
    await ledger.addBlock(minute % 2 ? 'Reading' : 'Work', clock(minute), clock(minute + 1));
}
