/** What a step did, to what and when: `Moved Work / Lunch to 5 Jan 12:30`. */
export function describeStep({ kind, about: { noun, sec, span, date, ...names } }, format) {
  const when = (span && format.datedSpan(span)) ?? (sec && format.when(sec)) ?? (date && format.date(date));
  return format.t(`steps.${kind}`, { ...names, when, noun: noun && format.t(`steps.nouns.${noun}`) });
}

/** Which of a block's fields a step edited, or null for a step that says all in its name. */
export function describeFields({ about: { fields } }, { t, list }) {
  return fields?.length
    ? t('history.fields', { fields: list(fields.map((field) => t(`block.fields.${field}`))) })
    : null;
}
