import { ActivityIndicator, StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../theme';
import { Blank } from './Blank';
import { Button } from './Button';

/** Calls `children` with a query's data, and until then says why it cannot. Null data is a missing record. */
export function Loaded({ query, children }) {
  const format = useFormat();
  const colors = useColors();
  const { t } = format;
  if (query.error) {
    return (
      <Blank icon="alert-circle-outline" color="coral" message={format.error(query.error)}>
        <Button title={t('common.retry')} onPress={() => query.refetch()} />
      </Blank>
    );
  }
  if (query.data === undefined) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.plum} style={styles.spinner} />;
  }
  if (query.data === null) return <Blank icon="help-outline" message={t('trouble.missing')} />;
  return children(query.data);
}

const styles = StyleSheet.create({ spinner: { padding: 32 } });
