import { readFileSync, readdirSync } from 'node:fs';
import en from '../../src/i18n/locales/en';
import zhCN from '../../src/i18n/locales/zh-CN';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

// English has singular and plural forms; Chinese has one, with no suffix.
const withoutPlural = (key) => key.replace(/_(one|other)$/, '');
const placeholders = (text) => [...new Set([...text.matchAll(/{{(\w+)/g)].map((match) => match[1]))].sort();
const outline = (tree) =>
  Object.fromEntries(
    flatten(tree)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [withoutPlural(key), placeholders(text)]),
  );

const source = ['app', 'src']
  .flatMap((root) => readdirSync(root, { recursive: true }).map((file) => `${root}/${file}`))
  .filter((file) => file.endsWith('.js') && !file.includes('locales'))
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');

test('both languages have the same keys and placeholders', () => {
  expect(outline(zhCN)).toEqual(outline(en));
});

test('every key that the code names has wording', () => {
  const named = [...source.matchAll(/(?:\bt|new Refusal)\(\s*'([\w.]+)'/g)].map((match) => match[1]);
  const known = outline(en);
  expect(named.length).toBeGreaterThan(50);
  expect(named.filter((key) => !(key in known))).toEqual([]);
});

test('the code names every key: whole, or by a template and the words that fill it', () => {
  const words = new Set(source.match(/-?\w+/g).concat(source.match(/\w+(-\w+)+/g)));
  const templates = [...source.matchAll(/`(\w+\.[^`]*\$\{[^`]*)`/g)]
    .map(([, template]) => template.replace(/\$\{[^}]*\}/g, '*'))
    .filter((template) => /^[\w.*]+$/.test(template))
    .map((template) => new RegExp(`^${template.replace(/\.\*$/, '.(.+)').replaceAll('*', '([^.]+)')}$`));
  const isFilledIn = (key, template) =>
    template
      .exec(key)
      ?.slice(1)
      .flatMap((filling) => filling.split('.'))
      .every((word) => words.has(word));
  const isNamed = (key) => source.includes(`'${key}'`) || templates.some((template) => isFilledIn(key, template));
  expect(Object.keys(outline(en)).filter((key) => !isNamed(key))).toEqual([]);
});
