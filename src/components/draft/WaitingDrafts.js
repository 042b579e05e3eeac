import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { wordsOf } from '../../domain/drafts';
import { useFormat } from '../../hooks/useFormat';
import { useDrafts, waitingDrafts } from '../../store/drafts';
import { GUTTER } from '../../theme';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { draftTitle, showDraftWords } from './DraftWordsSheet';
import { reopenDraft } from './reopenDraft';

// More would crowd the day out. The others move up as these end.
const MAX_SHOWN = 2;
const EXCERPT_LETTERS = 60;

const excerptOf = (draft) => {
  const letters = [...wordsOf(draft).join(' · ').replace(/\s+/g, ' ')];
  return letters.slice(0, EXCERPT_LETTERS).join('') + (letters.length > EXCERPT_LETTERS ? '…' : '');
};

/** Nothing, unless a form was left neither saved nor discarded. */
export function WaitingDrafts() {
  const { t, when } = useFormat();
  const drafts = useDrafts(useShallow(waitingDrafts));
  if (!drafts.length) return null;
  return (
    <Card flush style={styles.card}>
      {drafts.slice(0, MAX_SHOWN).map((draft) => (
        <Row
          key={draft.key}
          icon="create-outline"
          title={draftTitle(draft, t)}
          detail={[when(draft.savedSec), excerptOf(draft)].filter(Boolean).join(' · ')}
          onPress={() => reopenDraft(draft)}
          action={
            <IconButton
              icon="trash-outline"
              color="muted"
              label={t('draft.discard', { title: draftTitle(draft, t) })}
              onPress={() => showDraftWords(draft, 'discard.message')}
            />
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: GUTTER, marginBottom: 8 } });
