import { router } from 'expo-router';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../common/Card';
import { FirstFew } from '../common/FirstFew';
import { Row } from '../common/Row';
import { LINK_ICONS } from '../link/linkIcons';

/** Upkeep that is in no block. Each opens its item. */
export function LooseEntries({ entries }) {
  const format = useFormat();
  return (
    <Card flush>
      <FirstFew entries={entries}>
        {(entry) => (
          <Row
            key={entry.id}
            icon={LINK_ICONS.item}
            title={entry.itemName}
            detail={[format.date(entry.date), entry.label].filter(Boolean).join(' · ')}
            value={format.entry(entry)}
            onPress={() => router.navigate(`/item/${entry.itemId}`)}
          />
        )}
      </FirstFew>
    </Card>
  );
}
