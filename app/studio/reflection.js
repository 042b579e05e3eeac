import { useLocalSearchParams } from 'expo-router';
import { Screen } from '../../src/components/common/Screen';
import { NewReflectionForm, StoredReflectionForm } from '../../src/components/reflection/ReflectionEditor';
import { useFormat } from '../../src/hooks/useFormat';

/** Takes the `id` to edit, or the `templateId` to fill in. */
export default function ReflectionRoute() {
  const { t } = useFormat();
  const { id, templateId = '' } = useLocalSearchParams();
  return (
    <Screen title={t('reflection.one')}>
      {id ? <StoredReflectionForm key={id} id={id} /> : <NewReflectionForm key={templateId} templateId={templateId} />}
    </Screen>
  );
}
