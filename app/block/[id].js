import { useLocalSearchParams } from 'expo-router';
import { BlockForm } from '../../src/components/block/BlockForm';
import { Loaded } from '../../src/components/common/Loaded';
import { Screen } from '../../src/components/common/Screen';
import { useBlockToEdit } from '../../src/hooks/blockEditor';
import { useFormat } from '../../src/hooks/useFormat';

export default function BlockEditorRoute() {
  const { t } = useFormat();
  const { id } = useLocalSearchParams();
  return (
    <Screen title={t('block.title')}>
      <Loaded query={useBlockToEdit(id)}>{(loaded) => <BlockForm key={id} {...loaded} />}</Loaded>
    </Screen>
  );
}
