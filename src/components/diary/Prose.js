import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS, themedStyles, wash } from '../../theme';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Down, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';

/** Beside a line in its category's colour. What the app wrote is quiet, so that the keeper's notes stand out. */
const Paragraph = memo(function Paragraph({ color, lead, notes, rest }) {
  const styles = useStyles();
  const told = rest ? (
    <Txt color="muted" selectable>
      {rest}
    </Txt>
  ) : null;
  return (
    <View role="listitem" style={styles.paragraph}>
      <View style={[styles.line, { backgroundColor: color }]} />
      <Down gap={6} style={FILL}>
        <Txt selectable>
          <Txt variant="strong">{lead}</Txt>
          {!notes.length && told}
        </Txt>
        {notes.map((note, index) => (
          <Txt key={index} variant="field" selectable style={styles.note}>
            {note}
          </Txt>
        ))}
        {notes.length > 0 && told}
      </Down>
    </View>
  );
});

export function Prose({ paragraphs }) {
  const styles = useStyles();
  const { t } = useFormat();
  if (!paragraphs.length) {
    return (
      <Card>
        <Blank icon="book-outline" message={t('diary.empty')}>
          <Button small kind="soft" title={t('trouble.toLedger')} onPress={() => router.navigate('/')} />
        </Blank>
      </Card>
    );
  }
  return (
    <Card role="list" aria-label={t('tabs.diary')} style={styles.page}>
      {paragraphs.map((paragraph) => (
        <Paragraph key={paragraph.id} {...paragraph} />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { paddingVertical: 20, gap: 14 },
  paragraph: { flexDirection: 'row', gap: 12 },
  line: { width: 4, borderRadius: 2, marginVertical: 2 },
  note: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
    backgroundColor: wash(colors.plum, 0.1),
  },
}));
