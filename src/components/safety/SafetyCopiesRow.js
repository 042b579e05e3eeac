import { router } from 'expo-router';
import { useFormat } from '../../hooks/useFormat';
import { Row } from '../common/Row';

export function SafetyCopiesRow() {
  const { t } = useFormat();
  return <Row icon="copy-outline" title={t('recovery.copies')} onPress={() => router.navigate('/settings/copies')} />;
}
