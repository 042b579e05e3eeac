import { router } from 'expo-router';
import { usageSoFar } from '../../domain/usage';
import { usePagedQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadNamePage } from '../../services/directory';
import { useCoarseNow } from '../../store/ticker';
import { Row } from '../common/Row';
import { LINK_ICONS } from '../link/linkIcons';
import { ListingList } from './ListingList';
import { editNamed } from './NamedSheet';

/** People or places, from A to Z, with their hours. */
export function NameList({ kind }) {
  const format = useFormat();
  const nowSec = useCoarseNow();
  const query = usePagedQuery(loadNamePage, kind);
  return (
    <ListingList
      kind={kind}
      query={query}
      rows={query.data?.pages.flatMap((page) => page.rows) ?? []}
      onAdd={() => editNamed({ kind })}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
    >
      {({ id, name, usage }) => (
        <Row
          icon={LINK_ICONS[kind]}
          title={name}
          value={usage.last && format.duration(usageSoFar(usage, nowSec).seconds)}
          onPress={() => router.navigate(`/${kind}/${id}`)}
        />
      )}
    </ListingList>
  );
}
