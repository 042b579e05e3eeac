import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../theme';

// Most loads are over by then, and a spinner would only flash, and take time from them.
const PATIENCE_MS = 300;

/** Nothing, and then a spinner. */
export function Waiting({ afterMs = PATIENCE_MS, style }) {
  const { t } = useFormat();
  const colors = useColors();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), afterMs);
    return () => clearTimeout(timer);
  }, [afterMs]);
  return (
    isSlow && <ActivityIndicator aria-label={t('common.loading')} color={colors.plum} style={[styles.spinner, style]} />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 32 } });
