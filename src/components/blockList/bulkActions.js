import { STEP_LIFE_DAYS } from '../../domain/steps';
import { runAction } from '../../hooks/actions';
import { callService } from '../../hooks/data';
import * as bulk from '../../services/bulkEdits';
import { pickCategory } from '../category/CategoryField';
import { ask, askToDelete } from '../common/Dialog';
import { pickOption } from '../common/OptionSheet';
import { askAboutConflicts } from '../item/askAboutConflicts';
import { LINK_ICONS } from '../link/linkIcons';
import { pickOneName } from '../link/OneNameSheet';

/** The editor shows what a new category does to a block's names and todo. Here it has to be said. */
async function changeCategory(selection, selected, { t, list }) {
  const categoryId = await pickCategory({ title: t('bulk.categoryOf', { count: selected }), likelyIds: [] });
  if (!categoryId) return null;
  const { count, added, removed, todos } = await callService(bulk.loadCategoryEffects, selection, categoryId);
  const effects = [
    removed.length && t('bulk.effects.removed', { names: list(removed) }),
    added.length && t('bulk.effects.added', { names: list(added) }),
    todos && t('bulk.effects.todos', { count: todos }),
  ].filter(Boolean);
  const question = {
    icon: 'grid-outline',
    title: t('bulk.changeTitle', { count }),
    message: effects.join('\n'),
    actions: [{ title: t('bulk.labels.category') }],
  };
  return (!effects.length || (await ask(question))) && runAction(bulk.changeCategories, selection, categoryId);
}

async function addName(selection, count, { t }) {
  const choice = await pickOneName({ title: t('bulk.addTo', { count }) });
  if (!choice) return null;
  const add = (_, options) => runAction(bulk.changeLinks, selection, choice, { ...options, isLinked: true });
  // Here there is no form to go back to, and the question has said it all.
  return askAboutConflicts({}, add).catch((error) => (error.offer?.conflicts ? null : Promise.reject(error)));
}

async function removeName(selection, count, { t }) {
  const title = t('bulk.removeFrom', { count });
  const links = await callService(bulk.loadSelectedLinks, selection);
  if (!links.length) return ask({ icon: 'remove-circle-outline', title, message: t('bulk.noNames') });
  const options = links.map((link) => ({
    value: link.refId,
    icon: LINK_ICONS[link.kind],
    title: link.name,
    isUncut: true,
    detail: t('blockList.count', { count: link.count }),
  }));
  const refId = await pickOption({ title, options });
  const choice = links.find((link) => link.refId === refId);
  return choice && runAction(bulk.changeLinks, selection, choice, { isLinked: false });
}

async function deleteAll(selection, _, { t, list }) {
  const { blocks, upkeep, ...details } = await callService(bulk.loadSelectedDetails, selection);
  const lost = Object.entries(details).flatMap(([key, count]) => (count ? t(`bulk.details.${key}`, { count }) : []));
  const effects = [
    t('bulk.becomesUnrecorded'),
    lost.length && t('bulk.goesToo', { details: list(lost) }),
    upkeep && t('bulk.upkeepStays'),
    t('history.undoable', { days: STEP_LIFE_DAYS }),
  ];
  const question = { title: t('bulk.deleteTitle', { count: blocks }), message: effects.filter(Boolean).join('\n') };
  return (await askToDelete(question)) && runAction(bulk.deleteBlocks, selection);
}

/** `act(selection, count, format)` resolves to the step, or to nothing if the keeper turned back. */
export const BULK_ACTIONS = {
  category: { icon: 'grid-outline', act: changeCategory },
  add: { icon: 'add-circle-outline', act: addName },
  remove: { icon: 'remove-circle-outline', act: removeName },
  delete: { icon: 'trash-outline', color: 'coral', act: deleteAll },
};
