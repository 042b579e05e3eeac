import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS, TARGET, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextField';

export function SearchBox({ label, value, onChange, style, ...props }) {
  const styles = useStyles();
  const { t } = useFormat();
  return (
    <View style={[styles.frame, style]}>
      <TextBox
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChange={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.input, value && styles.clearable]}
        {...props}
      />
      <View style={styles.glass}>
        <Icon name="search-outline" color="muted" />
      </View>
      {value ? (
        <IconButton
          icon="close-circle"
          size={18}
          color="muted"
          label={t('common.clear', { label: t('common.search') })}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  frame: { justifyContent: 'center' },
  input: { minHeight: TARGET, borderRadius: RADIUS.capsule, paddingLeft: 40 },
  clearable: { paddingRight: TARGET },
  glass: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
