import { runAction } from '../../hooks/actions';
import { reinstateItem } from '../../services/items';
import { ask } from '../common/Dialog';

/** Asks, then puts a retired item back in use. Resolves to whether it did. */
export async function bringBack(item, format) {
  const { t } = format;
  const resale = item.resaleMinor !== null && format.money(item.resaleMinor, item.currency);
  const isSure = await ask({
    icon: 'arrow-undo-outline',
    title: t('item.returning.title', { name: item.name }),
    message: resale ? t('item.returning.withResale', { resale }) : t('item.returning.plain'),
    actions: [{ title: t('item.bringBack') }],
  });
  if (isSure) await runAction(reinstateItem, item.id);
  return Boolean(isSure);
}
