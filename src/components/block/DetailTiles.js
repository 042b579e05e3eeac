import { LINK_KINDS } from '../../domain/block';
import { withNewEntry, withNewMetric } from '../../domain/blockDraft';
import { defaultEntryDate } from '../../domain/blockTimes';
import { callService } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadMetricDefs } from '../../services/metrics';
import { useOwner } from '../../store/session';
import { useToday } from '../../store/ticker';
import { RADIUS, themedStyles } from '../../theme';
import { formPart } from '../common/formPart';
import { Icon } from '../common/Icon';
import { Across } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { LINK_ICONS } from '../link/linkIcons';
import { pickMetric } from '../metric/pickMetric';
import { DIRECTIONS } from './EntryFields';
import { editLinks } from './LinkedNames';

function Tile({ kind, icon, color = 'plum', onPress }) {
  const { t } = useFormat();
  return (
    <Touch label={t(`block.add.${kind}`)} onPress={onPress} style={useStyles().tile}>
      <Icon name={icon} size={22} color={color} />
      <Txt variant="meta" lines={1}>
        {t(`kinds.${kind}`)}
      </Txt>
    </Touch>
  );
}

/** Each kind of detail in a fixed place, one tap away. */
export const DetailTiles = formPart(['categoryId', 'links'], function DetailTiles({ form, block, onAddPhoto }) {
  const date = defaultEntryDate(block, { zone: useFormat().zone, today: useToday() });
  const { currency } = useOwner();
  const addEntry = (direction) =>
    form.set(({ entries }) => ({ entries: withNewEntry(entries, { direction, currency, date }) }));
  async function addMetric() {
    const metric = await pickMetric(await callService(loadMetricDefs));
    if (metric) form.set(({ metrics }) => ({ metrics: withNewMetric(metrics, metric) }));
  }
  return (
    <Across wrap>
      {LINK_KINDS.map((kind) => (
        <Tile key={kind} kind={kind} icon={LINK_ICONS[kind]} onPress={() => editLinks(form, kind)} />
      ))}
      {Object.entries(DIRECTIONS).map(([direction, look]) => (
        <Tile key={direction} kind={direction} {...look} onPress={() => addEntry(direction)} />
      ))}
      <Tile kind="photo" icon="camera-outline" onPress={onAddPhoto} />
      <Tile kind="metric" icon="speedometer-outline" onPress={addMetric} />
    </Across>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: {
    flexBasis: '22%',
    flexGrow: 1,
    minHeight: 60,
    padding: 4,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
