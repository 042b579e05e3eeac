import { Card } from '../common/Card';
import { Txt } from '../common/Txt';

/** A titled card of Review. With `emptyMessage` it shows that in place of its children. */
export function Panel({ title, emptyMessage, children }) {
  return (
    <Card>
      <Txt variant="label" role="heading" aria-level={3}>
        {title}
      </Txt>
      {emptyMessage ? <Txt color="muted">{emptyMessage}</Txt> : children}
    </Card>
  );
}
