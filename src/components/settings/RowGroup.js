import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { GUTTER, themedStyles } from '../../theme';
import { Card } from '../common/Card';
import { Down } from '../common/Layout';
import { Txt } from '../common/Txt';

/** A titled card of rows with hairlines between them, and an optional hint below. */
export function RowGroup({ title, hint, children }) {
  const styles = useStyles();
  return (
    <Down>
      <Txt variant="label" role="heading" aria-level={2} style={styles.inset}>
        {title}
      </Txt>
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.hairline} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {hint ? (
        <Txt variant="small" color="muted" style={styles.inset}>
          {hint}
        </Txt>
      ) : null}
    </Down>
  );
}

const useStyles = themedStyles((colors) => ({
  inset: { paddingHorizontal: GUTTER },
  hairline: { height: 1, backgroundColor: colors.hairline },
}));
