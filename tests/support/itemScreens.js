import { expect } from './browserApp';

/** `figures` are the values on an item's page, by their labels. */
export async function expectFigures(app, figures) {
  for (const [label, value] of Object.entries(figures)) {
    await expect(app.control(new RegExp(`^${label}: `), 'group')).toHaveAccessibleName(`${label}: ${value}`);
  }
}

export async function countTaps(app, steps) {
  const before = app.taps;
  await steps();
  return app.taps - before;
}
