// What the keeper has narrowed a list of blocks to. Each narrower is { key, filter }, with whatever names its chip.

/** The filter that a block passes if it passes `filter` and every narrower. */
export const narrowedBy = (filter, narrowers) => ({
  ...filter,
  and: [...(filter.and ?? []), ...narrowers.map((narrower) => narrower.filter)],
});

/** A narrower takes the place of any with its key, so that a list has one range of dates and any number of people. */
export const withNarrower = (narrowers, added) => [...narrowers.filter(({ key }) => key !== added.key), added];

/** The dates that lie within all the filters' `first` and `last`. An end that none of them has is undefined. */
export function sharedDates(filters) {
  const known = (end) => filters.flatMap((filter) => filter[end] ?? []).sort();
  return { first: known('first').at(-1), last: known('last')[0] };
}

/** The writings that pass the narrowers: only those with a date can, and only narrowers of dates. */
export const narrowWritings = (writings, narrowers) =>
  writings.filter(({ date }) =>
    narrowers.every(({ key, filter }) => key === 'dates' && date && !(date < filter.first) && !(date > filter.last)),
  );
