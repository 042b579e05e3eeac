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
  const query = useOnceQuery(loadBlockToEdit, id);
  return (
    <Screen title={t('block.title')}>
      <Loaded query={query}>
        {(loaded) => <BlockForm key={`${id} ${query.dataUpdatedAt}`} {...loaded} reopen={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
