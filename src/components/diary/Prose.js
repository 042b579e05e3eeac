import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FILL } from '../common/Layout';
import { Txt } from '../common/Txt';

/** A day's paragraphs, each beside a line in its category's colour. */
export function Prose({ paragraphs }) {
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
      {paragraphs.map(({ id, color, lead, rest }) => (
        <View key={id} role="listitem" style={styles.paragraph}>
          <View style={[styles.line, { backgroundColor: color }]} />
          <Txt variant="field" selectable style={FILL}>
            <Txt variant="value">{lead}</Txt>
            {rest}
          </Txt>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: 20, gap: 16 },
  paragraph: { flexDirection: 'row', gap: 12 },
  line: { width: 4, borderRadius: 2, marginVertical: 2 },
});
