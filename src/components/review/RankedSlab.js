import { Slab } from '../common/Card';
import { Txt } from '../common/Txt';

/** Heads the list behind one line of Review, with that line's `name` and `figure`. */
export function RankedSlab({ caption, name, figure, children }) {
  return (
    <Slab>
      <Txt variant="label" color="onSlabMuted">
        {caption}
      </Txt>
      <Txt variant="title" color="onSlab" role="heading" aria-level={2}>
        {name}
      </Txt>
      <Txt variant="figure" color="onSlab">
        {figure}
      </Txt>
      {children}
    </Slab>
  );
}
