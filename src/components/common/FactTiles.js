import { StyleSheet } from 'react-native';
import { RADIUS } from '../../theme';
import { Card } from './Card';
import { Across } from './Layout';
import { Txt } from './Txt';

/** A label over a value, read out as one. */
function FactTile({ label, value, detail }) {
  return (
    <Card
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
      style={styles.tile}
    >
      <Txt variant="label">{label}</Txt>
      <Txt variant="heading">{value}</Txt>
      {detail ? (
        <Txt variant="small" color="muted">
          {detail}
        </Txt>
      ) : null}
    </Card>
  );
}

/** `facts` ({ label, value, detail }) as tiles, two to a line where they fit. One without a value is left out. */
export function FactTiles({ facts }) {
  const known = facts.filter((fact) => fact.value);
  if (!known.length) return null;
  return (
    <Across wrap gap={10} style={styles.tiles}>
      {known.map((fact) => (
        <FactTile key={fact.label} {...fact} />
      ))}
    </Across>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', paddingVertical: 12, gap: 2, borderRadius: RADIUS.panel },
});
