import { callService } from '../../hooks/data';
import { currentFormat } from '../../hooks/useFormat';
import { loadLinkOptions } from '../../services/linkChoices';
import { ask } from '../common/Dialog';
import { pickOption } from '../common/OptionSheet';
import { LINK_ICONS } from './linkIcons';

/** Resolves to one stored person, place, item or tag, a retired item too, or to nothing. `exceptId` is not offered. */
export async function pickStoredName({ kind, title, exceptId }) {
  const { t, date } = currentFormat();
  const { options, retired } = await callService(loadLinkOptions, kind, null);
  const offered = [...options, ...retired].filter(({ id }) => id !== exceptId);
  if (!offered.length) return ask({ icon: LINK_ICONS[kind], title, message: t('blockList.noneToChoose') });
  const rows = offered.map(({ id, name, purchasedOn, retiredOn }) => ({
    value: id,
    title: name,
    isUncut: true,
    detail: retiredOn
      ? `${t('item.status.retired')} · ${date(retiredOn)}`
      : purchasedOn && t('item.boughtOn', { date: date(purchasedOn) }),
  }));
  const pickedId = await pickOption({ title, options: rows });
  return offered.find(({ id }) => id === pickedId);
}
