/*
 * What a file cannot tell is asked. A question is { topic, file, options }, and each option is a `value` with the
 * `readings` that it would give: a cell's `text` as a `date`, `seconds` or an `amount`, or as it stands.
 */

/** The encodings on offer, each with the key of its name. */
export const ENCODINGS = {
  'windows-1252': 'western',
  gbk: 'simplified',
  big5: 'traditional',
  shift_jis: 'japanese',
  'euc-kr': 'korean',
  'windows-1251': 'cyrillic',
  'windows-1250': 'central',
  'utf-8': 'unicode',
};

export class OpenQuestion extends Error {
  constructor(question) {
    super(question.topic);
    this.question = question;
  }
}

/**
 * `ask(question, scope)` returns its answer, or throws an OpenQuestion, so that reading starts again once there is one.
 * Files that put the same question in the same `scope` share the answer. `answered` holds those that were needed.
 */
export function createAsker(answers) {
  const answered = new Map();
  function ask(question, scope = '') {
    const key = [question.topic, scope, ...question.options.map(({ value }) => value)].join('|');
    if (answers[key] === undefined) throw new OpenQuestion({ ...question, key });
    if (!answered.has(key)) answered.set(key, { ...question, key, answer: answers[key] });
    return answers[key];
  }
  return { ask, answered };
}
