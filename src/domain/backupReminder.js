import { DAY_SEC } from './dates';

export const REMIND_AFTER_DAYS = 7;
export const PUT_OFF_DAYS = 3;

/** For how many whole days some change has been in no backup. */
export const unsavedDays = (unsavedSinceSec, nowSec) =>
  unsavedSinceSec === null ? 0 : Math.max(0, Math.floor((nowSec - unsavedSinceSec) / DAY_SEC));

/** A time ahead of now was noted by a wrong clock, and puts nothing off. */
export const isPutOff = (putOffSec, nowSec) =>
  putOffSec !== null && putOffSec <= nowSec && nowSec - putOffSec < PUT_OFF_DAYS * DAY_SEC;
