import { EMOTION_FACES, LINK_KINDS } from '../../domain/block';
import { callService } from '../../hooks/data';
import { loadCategories } from '../../services/categories';
import { openOverlay } from '../../store/overlays';
import { CategoryIcon } from '../category/CategoryIcon';
import { pickOption } from '../common/OptionSheet';
import { LINK_ICONS } from '../link/linkIcons';
import { pickStoredName } from '../link/pickStoredName';
import { DatesSheet } from './DatesSheet';

/** Resolves to the option tapped. */
async function pickAmong(title, options) {
  const rows = options.map(({ filter, ...row }, value) => ({ ...row, value }));
  const { title: picked, filter } = options[await pickOption({ title, options: rows })] ?? {};
  return filter && { title: picked, filter };
}

// Archived ones too, since their blocks remain.
const pickCategory = async ({ t }) =>
  pickAmong(
    t('category.one'),
    (await callService(loadCategories)).map((category) => ({
      title: category.title,
      leading: <CategoryIcon category={category} size={20} />,
      filter: { categoryIds: [category.id] },
    })),
  );

const pickEmotion = ({ t }) =>
  pickAmong(
    t('blockList.ways.emotion'),
    [2, 1, 0, -1, -2].map((emotion) => ({
      title: `${EMOTION_FACES[emotion]} ${t(`emotions.${emotion}`)}`,
      filter: { emotion },
    })),
  );

const linkNarrowing = (kind) => ({
  icon: LINK_ICONS[kind],
  async pick({ t }) {
    const picked = await pickStoredName({ kind, title: t(`kinds.${kind}`) });
    return picked && { key: picked.id, title: picked.name, filter: { refIds: [picked.id] } };
  },
});

/** Each way to narrow a list. `pick(format)` resolves to a narrower's `title` and `filter`, or to nothing. */
export const NARROWINGS = {
  dates: { icon: 'calendar-outline', pick: () => openOverlay(DatesSheet) },
  category: { icon: 'grid-outline', pick: pickCategory },
  ...Object.fromEntries(LINK_KINDS.map((kind) => [kind, linkNarrowing(kind)])),
  emotion: { icon: 'happy-outline', pick: pickEmotion },
  money: { icon: 'cash-outline', pick: ({ t }) => ({ title: t('blockList.withMoney'), filter: { hasMoney: true } }) },
  photos: {
    icon: 'image-outline',
    pick: ({ t }) => ({ title: t('blockList.withPhotos'), filter: { hasPhotos: true } }),
  },
};
