import { router } from 'expo-router';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { closeOverlays } from '../../store/overlays';
import { chooseDay } from '../../store/selectedDay';
import { useColors } from '../../theme';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';

function Crashed({ error, resetErrorBoundary }) {
  const format = useFormat();
  const { t } = format;
  function leave() {
    closeOverlays();
    chooseDay(null);
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    resetErrorBoundary();
  }
  return (
    <View style={[styles.centred, { backgroundColor: useColors().page }]}>
      <Blank
        icon="warning-outline"
        color="coral"
        title={t('trouble.crashedTitle')}
        message={`${format.error(error)}\n${t('trouble.crashed')}`}
      >
        <Button title={t('trouble.toLedger')} onPress={leave} />
        <Button kind="quiet" title={t('common.retry')} onPress={() => resetErrorBoundary()} />
      </Blank>
    </View>
  );
}

/** Wraps each screen and overlay on its own, so that when one throws the rest of the app stays within reach. */
export function CrashGuard({ children }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

/** A navigator's `screenLayout`. */
export const guardScreen = ({ children }) => <CrashGuard>{children}</CrashGuard>;

const styles = StyleSheet.create({ centred: { flex: 1, justifyContent: 'center' } });
