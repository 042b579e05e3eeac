import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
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
  const [reopenings, setReopenings] = useState(0);
  const reopen = () => query.refetch().then(() => setReopenings(reopenings + 1));
  return (
    <Screen title={t('block.title')}>
      <Loaded query={query}>{(loaded) => <BlockForm key={`${id} ${reopenings}`} {...loaded} reopen={reopen} />}</Loaded>
    </Screen>
  );
}
