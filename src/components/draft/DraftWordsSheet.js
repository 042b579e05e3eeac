import { wordsOf } from '../../domain/drafts';
import { endDraft } from '../../hooks/drafts';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';
import { DRAFT_FORMS } from './draftForms';

export const draftTitle = ({ subject: { kind } }, t) => t(DRAFT_FORMS[kind] ? `draft.kinds.${kind}` : 'draft.untitled');

function DraftWordsSheet({ draft, reason, close }) {
  const { t } = useFormat();
  const words = wordsOf(draft).join('\n\n');
  function discard() {
    endDraft(draft.key);
    close();
  }
  return (
    <Sheet
      title={draftTitle(draft, t)}
      close={close}
      footer={<Button kind="danger" title={t('discard.confirm')} onPress={discard} />}
    >
      <Txt color="muted">{t(reason)}</Txt>
      {words ? (
        <Card>
          <Txt selectable>{words}</Txt>
        </Card>
      ) : null}
    </Sheet>
  );
}

/** Shows what was typed, to copy or to discard. `reason` is the key of the words above it. */
export const showDraftWords = (draft, reason) => openOverlay(DraftWordsSheet, { draft, reason });
