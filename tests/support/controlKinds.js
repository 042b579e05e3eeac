import en from '../../src/i18n/locales/en';
import { labelPattern } from './tour';

const keysOf = (wording, prefix = '') =>
  Object.entries(wording).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : keysOf(value, `${prefix}${key}.`),
  );

const ownWords = (text) => text.replace(/{{.*?}}|[^a-z]/gi, '').length;

// The starter categories are records, and the wording with the most words of its own is the likeliest.
const WORDINGS = keysOf(en)
  .filter(([key, text]) => ownWords(text) > 1 && !key.startsWith('category.starters'))
  .sort(([, first], [, second]) => ownWords(second) - ownWords(first))
  .map(([key]) => ({ key, pattern: labelPattern(key, 'en') }));

const CONTROLS = ':is(button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link])';

/**
 * One control of each kind that can be tapped now, as a Map from the kind to { label, isWorded, control }. Buttons are of a kind
 * when they have the same wording, and all else when it looks the same, as the days of a calendar do.
 */
export async function findControlKinds(page) {
  const all = page.locator(
    `${CONTROLS}:not([disabled], [aria-disabled=true], [inert] *, [aria-hidden=true] *):visible`,
  );
  const found = await all.evaluateAll((elements) =>
    elements.map(({ role, className, ariaLabel, textContent }) => ({
      role,
      className,
      label: ariaLabel ?? textContent,
    })),
  );
  const kinds = new Map();
  found.forEach(({ role, className, label }, index) => {
    const wording = role !== 'radio' && role !== 'tab' && WORDINGS.find(({ pattern }) => pattern.test(label));
    const kind = wording?.key ?? `${role} ${className}`;
    if (!kinds.has(kind)) kinds.set(kind, { label, isWorded: Boolean(wording), control: all.nth(index) });
  });
  return kinds;
}
