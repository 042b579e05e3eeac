import { Down } from '../common/Layout';
import { Txt } from '../common/Txt';

export function Fact({ label, children }) {
  return (
    <Down gap={4}>
      <Txt variant="label" color="muted">
        {label}
      </Txt>
      <Txt variant="value">{children}</Txt>
    </Down>
  );
}
