import { router } from 'expo-router';
import { Blank } from '../src/components/common/Blank';
import { Button } from '../src/components/common/Button';
import { Screen } from '../src/components/common/Screen';
import { useFormat } from '../src/hooks/useFormat';

export default function MissingPage() {
  const { t } = useFormat();
  return (
    <Screen title={t('trouble.missingTitle')}>
      <Blank icon="help-outline" message={t('trouble.missing')}>
        <Button title={t('trouble.toLedger')} onPress={() => router.dismissTo('/')} />
      </Blank>
    </Screen>
  );
}
