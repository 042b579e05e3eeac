import { router } from 'expo-router';
import { excerptOf, textOf } from '../../domain/excerpts';
import { useFormat } from '../../hooks/useFormat';
import { Excerpt } from '../blockList/Excerpt';
import { Row } from '../common/Row';
import { DRAFT_FORMS } from '../draft/draftForms';
import { LINK_ICONS } from '../link/linkIcons';

const withPage = (kind) => ({
  icon: LINK_ICONS[kind],
  open: ({ id, itemId }) => router.navigate(`/${kind}/${itemId ?? id}`),
});
const inStudio = (icon, tool) => ({ icon, open: () => router.navigate(`/studio/${tool}`) });

const KINDS = {
  person: withPage('person'),
  place: withPage('place'),
  item: withPage('item'),
  retiredItem: withPage('item'),
  tag: withPage('tag'),
  upkeep: { ...withPage('item'), icon: 'construct-outline' },
  plan: { ...withPage('item'), icon: 'construct-outline' },
  todo: { icon: 'checkbox-outline', open: DRAFT_FORMS.todo },
  addendum: { icon: 'book-outline', open: DRAFT_FORMS.addendum },
  reflection: { icon: 'bulb-outline', open: ({ id }) => DRAFT_FORMS.reflection({ id }) },
  budget: inStudio('wallet-outline', 'budgets'),
  metric: inStudio('stats-chart-outline', 'metrics'),
  template: inStudio('list-outline', 'templates'),
};

/** Something besides a block that holds the `words`. A tap opens it. */
export function FoundWriting({ writing, words }) {
  const format = useFormat();
  const { kind, name, text, date } = writing;
  const title = [name, date && format.date(date)].filter(Boolean).join(' · ');
  const detail = excerptOf(text, words);
  const value = format.t(`directory.found.${kind}`);
  return (
    <Row
      icon={KINDS[kind].icon}
      isUncut
      title={<Excerpt pieces={excerptOf(title, words, { isWhole: true })} />}
      detail={text && <Excerpt pieces={detail} />}
      value={value}
      label={[title, value, date && textOf(detail)].filter(Boolean).join(', ')}
      onPress={() => KINDS[kind].open(writing)}
    />
  );
}
