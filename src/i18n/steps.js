/** What a step did, to what and when: `Moved Work / Lunch to 5 Jan 12:30`. */
export function describeStep({ kind, about: { noun, sec, span, date, ...names } }, format) {
  const when = (span && format.datedSpan(span)) ?? (sec && format.when(sec)) ?? (date && format.date(date));
  return format.t(`steps.${kind}`, { ...names, when, noun: noun && format.t(`steps.nouns.${noun}`) });
}
