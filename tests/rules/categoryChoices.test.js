import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { arrangeChoices, searchChoices } from '../../src/domain/categoryChoices';
import { CATEGORY_ICONS, suggestIcon } from '../../src/domain/categoryIcons';
import en from '../../src/i18n/locales/en';
import zhCN from '../../src/i18n/locales/zh-CN';
import { loadCategories, saveCategory } from '../../src/services/categories';
import { createLedger } from '../support/ledger';

let env, category;
beforeEach(async () => ({ env, category } = await createLedger()));

const add = async (name, parentId) => (await saveCategory(env, { name, parentId })).id;
const iconOf = async (id) => (await loadCategories(env)).find((other) => other.id === id).shownIcon;
const titles = (categories) => categories.map(({ title }) => title);

describe('icons', () => {
  test('each one on offer can be drawn and spoken', () => {
    expect(CATEGORY_ICONS.filter((icon) => !glyphs[`${icon}-outline`] || !en.icons.names[icon])).toEqual([]);
  });

  test('each starter has its own, the same in both languages', () => {
    const icons = Object.values(en.category.starters).map(suggestIcon);
    expect(new Set(icons.filter(Boolean)).size).toBe(12);
    expect(Object.values(zhCN.category.starters).map(suggestIcon)).toEqual(icons);
  });

  test.each([
    ['Client meeting', 'easel'],
    ['WORKOUT 💪', 'barbell'],
    ['Café', 'cafe'],
    ['deep-work', 'briefcase'],
    ['项目会议', 'easel'],
    ['Network', null],
    ['constructor', null],
    ['', null],
  ])('“%s” suggests %s', (name, icon) => expect(suggestIcon(name)).toBe(icon));

  test('a name that suggests none takes its parent’s, or the plain one', async () => {
    expect(await iconOf(await add('Acme', category.Work))).toBe('briefcase');
    expect(await iconOf(await add('Acme'))).toBe('pricetag');
  });

  test('a rename brings the new name’s icon, keeps the old one for want of it, and never replaces a choice', async () => {
    await saveCategory(env, { id: category.Rest, name: 'Nap' });
    await saveCategory(env, { id: category.Work, name: 'Acme' });
    await saveCategory(env, { id: category.Lunch, icon: 'star' });
    await saveCategory(env, { id: category.Lunch, name: 'Coffee' });
    expect(await Promise.all([category.Rest, category.Work, category.Lunch].map(iconOf))).toEqual([
      'bed',
      'briefcase',
      'star',
    ]);
  });

  test('an icon that this version does not know gives way to the suggested one', async () => {
    await saveCategory(env, { id: category.Work, icon: 'teleporter' });
    expect(await iconOf(category.Work)).toBe('briefcase');
  });
});

test('the likely come first, once each, and families stay whole', async () => {
  const meetings = await add('Meetings', category.Work);
  await add('Weekly', meetings);
  const wanted = ['gone', category.Sleep, meetings, category.Sleep, category.Lunch, category.Rest];
  const { likely, families, loose } = arrangeChoices(await loadCategories(env), wanted, 3);
  expect(titles(likely)).toEqual(['Sleep', 'Work / Meetings', 'Lunch']);
  expect(families.map(titles)).toEqual([['Work', 'Work / Meetings', 'Work / Meetings / Weekly']]);
  expect(titles(loose).join()).toBe('Reading,Exercise,Breakfast,Commute,Dinner,Family,Chores,Rest,Friends');
});

test('search ignores case and accents, brings a parent’s children, and leads with names that start so', async () => {
  await add('Café', category.Work);
  const all = await loadCategories(env);
  expect(titles(searchChoices(all, ' CAFE wo'))).toEqual(['Work / Café']);
  expect(titles(searchChoices(all, 'work'))).toEqual(['Work', 'Work / Café']);
  expect(titles(searchChoices(all, 're'))).toEqual(['Reading', 'Rest', 'Breakfast', 'Chores']);
});
