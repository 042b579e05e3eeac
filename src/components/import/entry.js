// The ways into the importer. Nothing here may import the rest of this folder, which loads only when it is opened.
import { router } from 'expo-router';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

export const openImport = () => router.navigate('/settings/import');

export function ImportRow() {
  const { t } = useFormat();
  return <Row icon="download-outline" title={t('import.open')} onPress={openImport} />;
}

export function ImportButton(props) {
  const { t } = useFormat();
  return <Button small kind="link" title={t('import.open')} {...props} />;
}
