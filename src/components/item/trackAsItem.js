import { announceStep, runAction } from '../../hooks/actions';
import { callService } from '../../hooks/data';
import { currentFormat } from '../../hooks/useFormat';
import { loadPurchaseOffer, tiePurchase } from '../../services/itemTies';
import { hideNotice } from '../../store/notice';
import { ask } from '../common/Dialog';
import { askAboutConflicts } from './askAboutConflicts';
import { openItem, openItemForm } from './itemRoutes';

const NEW_ITEM = 'new';

/** Says what a step did to the item with its `id`, and offers to open that. */
export const announceItem = (step) =>
  announceStep(step, {
    label: currentFormat().t('item.open'),
    onPress() {
      hideNotice();
      openItem(step.id);
    },
  });

function askWhichItem({ entry, candidates }) {
  const { t, money } = currentFormat();
  const actionFor = ({ id, name, priceMinor }) => ({
    title: t(priceMinor === null ? 'item.tracking.givePrice' : 'item.tracking.isPurchase', { name }),
    value: id,
  });
  return ask({
    icon: 'cube-outline',
    title: t('item.tracking.title'),
    message: t('item.tracking.message', { amount: money(entry.amountMinor, entry.currency) }),
    actions: [...candidates.map(actionFor), { title: t('item.twin.another'), kind: 'soft', value: NEW_ITEM }],
  });
}

async function tieListed(tie) {
  try {
    announceItem(await askAboutConflicts(tie, (draft, options) => runAction(tiePurchase, draft, options)));
  } catch (error) {
    // The keeper has read the conflict and gone back, and there is no form to show it on.
    if (!error.offer?.conflicts) throw error;
  }
}

/** Makes a stored expense the purchase of a listed item, if one fits and the keeper says so, or else of a new one. */
export async function trackAsItem(entryId) {
  const offer = await callService(loadPurchaseOffer, entryId);
  const isAsked = offer.candidates.length > 0;
  const itemId = isAsked ? await askWhichItem(offer) : NEW_ITEM;
  if (itemId === NEW_ITEM) {
    openItemForm({ entryId, ...(isAsked && { isAnother: 'yes' }) });
  } else if (itemId) {
    await tieListed({ itemId, entryId, purchasedOn: offer.entry.date });
  }
}
