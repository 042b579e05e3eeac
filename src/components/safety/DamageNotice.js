import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../store/session';
import { GUTTER } from '../../theme';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { recover } from './recover';

/** Nothing, until damage has been met in the open ledger. */
export function DamageNotice() {
  const { t } = useFormat();
  if (!useSession((session) => session.isDamaged)) return null;
  return (
    <Card flush style={styles.card}>
      <Row icon="warning-outline" title={t('recovery.noticeTitle')} detail={t('recovery.notice')} onPress={recover} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: GUTTER, marginBottom: 8 } });
