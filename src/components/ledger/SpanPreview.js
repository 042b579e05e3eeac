import { View } from 'react-native';
import { lengthSoFar } from '../../domain/spans';
import { useCategories } from '../../hooks/categories';
import { useFormat } from '../../hooks/useFormat';
import { useCoarseNow } from '../../store/ticker';
import { RADIUS, themedStyles } from '../../theme';
import { Dot } from '../common/Dot';
import { Across, Down, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';

/** What an edit will leave: `parts` ({ categoryId, startSec, endSec }) as one bar to scale, and a line each. */
export function SpanPreview({ parts }) {
  const styles = useStyles();
  const format = useFormat();
  const nowSec = useCoarseNow();
  const { byId } = useCategories();
  const shown = parts.map((part) => ({
    ...part,
    ...byId[part.categoryId],
    seconds: Math.max(0, lengthSoFar(part, nowSec)),
  }));
  return (
    <Down style={styles.preview}>
      <Across gap={3}>
        {shown.map(({ seconds, color }, index) => (
          <View key={index} style={[styles.part, { flex: Math.max(seconds, 1), backgroundColor: color }]} />
        ))}
      </Across>
      {shown.map((part, index) => (
        <Across key={index} accessible>
          <Dot color={part.color} />
          <Txt variant="strong" lines={1} style={FILL}>
            {part.title}
          </Txt>
          <Txt color="muted" style={styles.times}>{`${format.span(part)} · ${format.length(part, nowSec)}`}</Txt>
        </Across>
      ))}
    </Down>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: { padding: 14, borderRadius: RADIUS.tile, backgroundColor: colors.page },
  times: { maxWidth: '68%', textAlign: 'right' },
  part: { height: 20, minWidth: 6, borderRadius: 6 },
}));
