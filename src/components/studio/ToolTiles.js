import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadToolCounts } from '../../services/records';
import { RADIUS } from '../../theme';
import { Card } from '../common/Card';
import { IconDisc } from '../common/IconDisc';
import { Across, Down, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';

/** By the last part of their routes. */
const TOOL_ICONS = {
  todos: 'checkbox-outline',
  budgets: 'wallet-outline',
  metrics: 'stats-chart-outline',
  templates: 'list-outline',
  reflections: 'bulb-outline',
  export: 'share-outline',
};

const BESIDE_WORDS = 66;
const WORDS_WIDTH = 84;

export function ToolTiles() {
  const { t } = useFormat();
  const { data: counts } = useScreenQuery(loadToolCounts);
  const flexBasis = BESIDE_WORDS + WORDS_WIDTH * useWindowDimensions().fontScale;
  return (
    <Across wrap gap={10} style={styles.tiles}>
      {Object.entries(TOOL_ICONS).map(([tool, icon]) => {
        const title = t(`studio.tools.${tool}`);
        const detail = counts && t(`studio.counts.${tool}`, { count: counts[tool] });
        return (
          <Card
            key={tool}
            label={[title, detail].filter(Boolean).join(', ')}
            onPress={() => router.navigate(`/studio/${tool}`)}
            style={[styles.tile, { flexBasis }]}
          >
            <IconDisc name={icon} size={36} />
            <Down gap={0} style={FILL}>
              <Txt variant="strong">{title}</Txt>
              <Txt variant="small" color="muted">
                {detail ?? ' '}
              </Txt>
            </Down>
          </Card>
        );
      })}
    </Across>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 14,
    borderRadius: RADIUS.panel,
  },
});
