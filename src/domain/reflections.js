import { parsePickedDate } from './dates';
import { Refusal, parseFields } from './refusal';
import { TEXT_LIMITS, exceedsLimit, nameKey, parseFreeName, parseText } from './text';

const MAX_PROMPTS = 30;

/** A built-in template stores the keys of its prompts, so that they are worded in the app's language. */
export const BUILT_IN_TEMPLATES = Object.entries({
  GROW: ['goal', 'reality', 'options', 'will'],
  PDCA: ['plan', 'do', 'check', 'act'],
  KISS: ['keep', 'improve', 'start', 'stop'],
}).map(([name, keys]) => ({ name, isBuiltIn: true, promptsJson: JSON.stringify(keys) }));

/** One prompt from each line that is not blank. */
function parsePrompts(typed) {
  const prompts = typed
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => parseText(line, Infinity))
    .filter(nameKey);
  if (!prompts.length) throw new Refusal('template.errors.noPrompts');
  if (prompts.length > MAX_PROMPTS) throw new Refusal('template.errors.tooMany', { limit: MAX_PROMPTS });
  const place = prompts.findIndex((prompt) => exceedsLimit(prompt, TEXT_LIMITS.title)) + 1;
  if (place) throw new Refusal('template.errors.promptTooLong', { place, limit: TEXT_LIMITS.title });
  return prompts;
}

/** The columns of a template from its `name` and its `lines`. `others` are the templates that stand beside it. */
export function parseTemplate(draft, others) {
  const { name, lines } = parseFields({
    name: () => parseFreeName(draft.name, others),
    lines: () => parsePrompts(draft.lines),
  });
  return { name, promptsJson: JSON.stringify(lines) };
}

/** The form field of an answer. */
export const answerField = (index) => `answers.${index}`;

/** The date and answers of a reflection. */
export function parseReflection(draft, { today, storedDate }) {
  const { date, ...byField } = parseFields({
    date: () => parsePickedDate(draft.date, { today, storedDate }),
    ...Object.fromEntries(draft.answers.map((answer, index) => [answerField(index), () => parseText(answer)])),
  });
  const answers = Object.values(byField);
  if (!answers.some(Boolean)) throw new Refusal('reflection.errors.noAnswers');
  return { date, answersJson: JSON.stringify(answers) };
}

/** The prompts that have an answer, as { prompt, answer }. */
export const answeredPrompts = ({ prompts, answers }) =>
  prompts.map((prompt, index) => ({ prompt, answer: answers[index] })).filter(({ answer }) => answer);
