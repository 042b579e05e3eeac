import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usageSoFar } from '../../domain/usage';
import { dateAt } from '../../domain/zones';
import { usePagedQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadNamePage } from '../../services/directory';
import { useCoarseNow } from '../../store/ticker';
import { Chip } from '../common/Chip';
import { Across } from '../common/Layout';
import { Row } from '../common/Row';
import { LINK_ICONS } from '../link/linkIcons';
import { ListingList } from './ListingList';
import { editNamed } from './NamedSheet';

/** People or places, from A to Z or by when they were last seen, with their hours. */
export function NameList({ kind }) {
  const format = useFormat();
  const nowSec = useCoarseNow();
  const [order, setOrder] = useState('name');
  const query = usePagedQuery(loadNamePage, kind, order);
  const rows = query.data?.pages.flatMap((page) => page.rows) ?? [];
  const orderChip = (value, key) => (
    <Chip title={format.t(`nameOrder.${key}`)} isChosen={order === value} onPress={() => setOrder(value)} />
  );
  const orders = (
    <Across gap={6} role="radiogroup" aria-label={format.t('nameOrder.label')} style={styles.orders}>
      {orderChip('name', 'name')}
      {orderChip('seen', kind)}
    </Across>
  );
  const lastDate = (usage) => format.date(dateAt(usageSoFar(usage, nowSec).lastSec, format.zone));
  return (
    <ListingList
      kind={kind}
      query={query}
      rows={rows}
      header={rows.length > 1 ? orders : null}
      onAdd={() => editNamed({ kind })}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
    >
      {({ id, name, usage }) => (
        <Row
          icon={LINK_ICONS[kind]}
          title={name}
          detail={order === 'seen' && usage.last && lastDate(usage)}
          value={usage.last && format.duration(usageSoFar(usage, nowSec).seconds)}
          onPress={() => router.navigate(`/${kind}/${id}`)}
        />
      )}
    </ListingList>
  );
}

const styles = StyleSheet.create({ orders: { marginBottom: 8 } });
