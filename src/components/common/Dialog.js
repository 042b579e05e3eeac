import { ScrollView, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { i18n } from '../../i18n';
import { openOverlay } from '../../store/overlays';
import { RADIUS, SHADOW, themedStyles } from '../../theme';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Down } from './Layout';
import { useReaderFocus } from './readerFocus';
import { Scrim } from './Scrim';
import { Txt } from './Txt';

export function Dialog({ icon = 'help-outline', color = 'plum', title, message, actions = [], cancel, close }) {
  const styles = useStyles();
  const { t } = useFormat();
  const heading = useReaderFocus();
  return (
    <View style={styles.layer}>
      <Scrim onDismiss={() => close()} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        collapsable={false}
        onAccessibilityEscape={() => close()}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <IconDisc name={icon} color={color} size={56} />
          <Txt ref={heading} variant="heading" role="heading" aria-level={2} style={styles.centred}>
            {title}
          </Txt>
          {message ? (
            <Txt color="muted" style={styles.centred}>
              {message}
            </Txt>
          ) : null}
          <Down style={styles.buttons}>
            {actions.map(({ value = true, ...button }, index) => (
              <Button key={index} {...button} onPress={() => close(value)} />
            ))}
            <Button
              kind="quiet"
              title={cancel ?? t(actions.length ? 'common.cancel' : 'common.ok')}
              onPress={() => close()}
            />
          </Down>
        </ScrollView>
      </View>
    </View>
  );
}

/** Resolves to the `value` (true by default) of the action taken ({ title, kind, value }), or undefined. */
export const ask = (question) => openOverlay(Dialog, question);

/** `others` are gentler actions to offer first. Resolves to true for Delete. */
export const askToDelete = ({ title, message, others = [] }) =>
  ask({
    icon: 'trash-outline',
    color: 'coral',
    title,
    message,
    actions: [...others, { title: i18n.t('common.delete'), kind: 'danger' }],
  });

export const askToDiscard = () =>
  ask({
    icon: 'create-outline',
    color: 'orange',
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    actions: [{ title: i18n.t('discard.confirm'), kind: 'danger' }],
    cancel: i18n.t('discard.keep'),
  });

const useStyles = themedStyles((colors) => ({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 28 },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.deep,
  },
  content: { padding: 24, gap: 12, alignItems: 'center' },
  centred: { textAlign: 'center' },
  buttons: { alignSelf: 'stretch', marginTop: 8 },
}));
