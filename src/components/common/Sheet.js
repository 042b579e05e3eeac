import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../hooks/useFormat';
import { GUTTER, RADIUS, themedStyles } from '../../theme';
import { askToDiscard } from './Dialog';
import { ErrorScroll } from './ErrorScroll';
import { IconButton } from './IconButton';
import { BesideKeyboard, ShrinkingScroll } from './keyboard';
import { useReaderFocus } from './readerFocus';
import { Scrim } from './Scrim';
import { Txt } from './Txt';

/**
 * The frame of a bottom sheet, for a component shown by `openOverlay`. Its children scroll, unless `holdsList`
 * gives them a tall fixed area for a list of their own. `flush` leaves the padding to its rows.
 * While `isDirty`, dismissing asks first. One that `keepsHeight` never shrinks, so that a stepper stays under the
 * finger when its step takes a row away. `failures` is a form's.
 */
export function Sheet({ title, close, isDirty, failures, holdsList, keepsHeight, flush, footer, children }) {
  const styles = useStyles();
  const { t } = useFormat();
  const { top, bottom } = useSafeAreaInsets();
  const heading = useReaderFocus();
  const [tallest, setTallest] = useState(0);
  const dismiss = async () => (!isDirty || (await askToDiscard())) && close();
  return (
    <BesideKeyboard style={[styles.layer, { paddingTop: top + 24 }]}>
      <Scrim onDismiss={dismiss} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        collapsable={false}
        onAccessibilityEscape={dismiss}
        style={[styles.sheet, holdsList && styles.tall, { paddingBottom: bottom }]}
      >
        <View style={styles.header}>
          <Txt ref={heading} variant="heading" role="heading" aria-level={2} lines={2} style={styles.title}>
            {title}
          </Txt>
          <IconButton icon="close" color="muted" label={t('common.close')} onPress={dismiss} />
        </View>
        {holdsList ? (
          <View style={styles.list}>{children}</View>
        ) : (
          <ErrorScroll
            Scroll={ShrinkingScroll}
            failures={failures}
            contentStyle={[flush ? styles.flush : styles.content, keepsHeight && { minHeight: tallest }]}
            onContentSizeChange={keepsHeight ? (_, height) => setTallest(Math.floor(height)) : undefined}
          >
            {children}
          </ErrorScroll>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </BesideKeyboard>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
  tall: { height: 640 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 8 },
  title: { flex: 1 },
  content: { padding: GUTTER, paddingTop: 4, gap: 16 },
  flush: { paddingBottom: 12 },
  list: { flex: 1 },
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    gap: 8,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
