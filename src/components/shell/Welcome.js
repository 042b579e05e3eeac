import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CATEGORY_COLORS } from '../../domain/categories';
import { TEXT_LIMITS } from '../../domain/text';
import { beginLedger } from '../../hooks/session';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS, themedStyles, useColors } from '../../theme';
import { RestoreButton } from '../backup/restore';
import { IconDisc } from '../common/IconDisc';
import { AboveKeyboard, FieldScroll } from '../common/keyboard';
import { Across, FILL } from '../common/Layout';
import { SaveBar } from '../common/SaveBar';
import { CONTENT, Footer } from '../common/Screen';
import { TextField } from '../common/TextField';
import { Txt } from '../common/Txt';
import { ImportButton, openImport } from '../import/entry';

const PROMISES = {
  blocks: 'layers-outline',
  diary: 'book-outline',
  privacy: 'lock-closed-outline',
  backup: 'archive-outline',
};
const PICTURED_DAY = { indigo: 7, yellow: 1, blue: 4, orange: 1.2, teal: 3.5, green: 1.5, coral: 2, violet: 2.5 };

export function Welcome() {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useFormat();
  const form = useForm({ displayName: '' }, { kind: 'owner' });
  const startThen = (next) => () => form.save(({ displayName }) => beginLedger(displayName).then(form.end).then(next));
  return (
    <SafeAreaView style={FILL}>
      <FieldScroll keyboardShouldPersistTaps="handled" contentContainerStyle={[CONTENT, styles.content]}>
        <LinearGradient colors={[colors.slab, '#6E3E59']} start={[0, 0]} end={[1, 1]} style={styles.banner}>
          <Txt variant="label" color="apricot">
            {t('welcome.overline')}
          </Txt>
          <Txt variant="figure" color="onSlab" role="heading" aria-level={1}>
            {t('welcome.headline')}
          </Txt>
          <View style={styles.day}>
            {Object.entries(PICTURED_DAY).map(([color, hours]) => (
              <View key={color} style={{ flex: hours, backgroundColor: CATEGORY_COLORS[color] }} />
            ))}
          </View>
        </LinearGradient>
        {Object.entries(PROMISES).map(([key, icon]) => (
          <Across key={key} gap={12}>
            <IconDisc name={icon} />
            <Txt variant="field" style={FILL}>
              {t(`welcome.${key}`)}
            </Txt>
          </Across>
        ))}
        <TextField label={t('welcome.name')} limit={TEXT_LIMITS.name} {...form.field('displayName')} />
      </FieldScroll>
      <AboveKeyboard>
        <Footer>
          <SaveBar form={form} title={t('welcome.start')} onSave={startThen()} />
          <ImportButton onPress={startThen(openImport)} />
          <RestoreButton small />
        </Footer>
      </AboveKeyboard>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(() => ({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: 16, gap: 20 },
  banner: { padding: 24, paddingVertical: 32, gap: 12, borderRadius: RADIUS.card },
  day: { height: 28, marginTop: 16, flexDirection: 'row', gap: 2, borderRadius: RADIUS.small, overflow: 'hidden' },
}));
