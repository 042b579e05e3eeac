import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { themedStyles } from '../../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PickerBox } from './PickerBox';
import { Sheet } from './Sheet';

function IconSheet({ icons, value, close }) {
  const styles = useStyles();
  const { t } = useFormat();
  return (
    <Sheet title={t('icons.one')} close={close}>
      <View role="radiogroup" aria-label={t('icons.one')} style={styles.grid}>
        {icons.map((icon) => (
          <View key={icon} style={styles.cell}>
            <IconButton
              role="radio"
              icon={`${icon}-outline`}
              label={t(`icons.names.${icon}`)}
              aria-checked={icon === value}
              color={icon === value ? 'onAccent' : 'soft'}
              onPress={() => close(icon)}
              style={icon === value && styles.chosen}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

/** One of `icons`, which are Ionicons names without `-outline`, each worded under `icons.names`. */
export function IconField({ icons, value, onChange, style }) {
  const { t } = useFormat();
  async function pick() {
    const icon = await openOverlay(IconSheet, { icons, value });
    if (icon) onChange(icon);
  }
  return (
    <Field label={t('icons.one')} style={style}>
      <PickerBox
        label={t('icons.one')}
        text={value && t(`icons.names.${value}`)}
        leading={value && <Icon name={`${value}-outline`} size={22} color="plum" />}
        onPress={pick}
      />
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  cell: { width: '16.66%', alignItems: 'center' },
  chosen: { backgroundColor: colors.plum },
}));
