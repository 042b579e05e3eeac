import { router } from 'expo-router';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { MeanEmotion } from '../chart/MeanEmotion';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { FirstFew } from '../common/FirstFew';
import { FieldScroll } from '../common/keyboard';
import { Across } from '../common/Layout';
import { CONTENT } from '../common/Screen';
import { LINK_ICONS } from '../link/linkIcons';
import { PhotoStrip } from '../photo/PhotoStrip';
import { DayReflections } from '../reflection/DayReflections';
import { Addendum } from './Addendum';
import { OnThisDay } from './OnThisDay';
import { Prose } from './Prose';
import { WordSheet } from './WordSheet';

const PHOTO_SIZE = 112;
const FIRST_LINKS = 24;

export function DiaryPage({ page, onUnfold }) {
  const { t } = useFormat();
  const { date, emotion, links, untold } = page;
  return (
    <FieldScroll keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT}>
      <Card>
        {emotion && <MeanEmotion label={t('diary.emotion')} emotion={emotion} />}
        <Addendum page={page} />
      </Card>
      <PhotoStrip photos={page.photos} size={PHOTO_SIZE} />
      <DayReflections date={date} />
      <Prose paragraphs={page.paragraphs} />
      {untold > 0 && <Button small kind="link" title={t('common.showMore', { left: untold })} onPress={onUnfold} />}
      {links.length > 0 && (
        <Across wrap>
          <FirstFew entries={links} first={FIRST_LINKS}>
            {({ kind, id, name }) => (
              <Chip key={id} icon={LINK_ICONS[kind]} title={name} onPress={() => router.navigate(`/${kind}/${id}`)} />
            )}
          </FirstFew>
        </Across>
      )}
      <OnThisDay days={page.onThisDay} />
      <Button
        kind="quiet"
        icon="document-text-outline"
        title={t('export.word.action')}
        onPress={() => openOverlay(WordSheet, { date })}
      />
    </FieldScroll>
  );
}
