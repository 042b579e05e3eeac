import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { summariseBlock } from '../../i18n/blockSummary';
import { useTicker } from '../../store/ticker';
import { RADIUS } from '../../theme';
import { openBlock } from '../block/openBlock';
import { CategoryIcon } from '../category/CategoryIcon';
import { Card } from '../common/Card';
import { Across, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';

/** A block away from its day, so with its date. */
export const ListedBlock = memo(function ListedBlock({ block, names, category }) {
  const { title } = category;
  const format = useFormat();
  const length = useTicker((ticker) => format.length(block, ticker.coarseSec));
  const when = format.datedSpan(block, 'medium');
  const { note, details } = summariseBlock(block, names, format);
  return (
    <Card
      label={[title, when, length, note, details].filter(Boolean).join(', ')}
      onPress={() => openBlock(block)}
      style={styles.card}
    >
      <Across>
        <CategoryIcon category={category} />
        <Txt variant="value" lines={1} style={FILL}>
          {title}
        </Txt>
        <Txt variant="strong">{length}</Txt>
      </Across>
      <Txt color="muted">{when}</Txt>
      {note ? <Txt lines={2}>{note}</Txt> : null}
      {details ? (
        <Txt variant="small" color="muted" lines={1}>
          {details}
        </Txt>
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { marginTop: 8, paddingVertical: 12, gap: 2, borderRadius: RADIUS.tile } });
