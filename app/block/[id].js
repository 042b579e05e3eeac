import { useLocalSearchParams } from 'expo-router';
import { BlockForm } from '../../src/components/block/BlockForm';
import { Loaded } from '../../src/components/common/Loaded';
import { Screen } from '../../src/components/common/Screen';
import { useOnceQuery } from '../../src/hooks/data';
import { useFormat } from '../../src/hooks/useFormat';
import { loadBlockToEdit } from '../../src/services/blockEditor';

export default function BlockEditorRoute() {
  const { t } = useFormat();
  const { id } = useLocalSearchParams();
  return (
    <Screen title={t('block.title')}>
      <Loaded query={useOnceQuery(loadBlockToEdit, id)}>{(loaded) => <BlockForm key={id} {...loaded} />}</Loaded>
    </Screen>
  );
}
