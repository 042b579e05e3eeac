import { expect } from '@playwright/test';

const BAND = /^[^,]+, \d\d:\d\d to (\d\d:\d\d|now), /;

/** Waits until the day's bands, gaps included, have exactly these spoken labels. */
export const expectBands = (page, labels) =>
  expect
    .poll(() => page.getByRole('button', { name: BAND }).evaluateAll((all) => all.map((band) => band.ariaLabel)))
    .toEqual(labels);
