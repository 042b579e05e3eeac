import { Fragment, useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { Button } from './Button';

const FIRST = 6;
const MORE = 25;

/**
 * Calls `children` with each of the `first` few `entries`, and with any later one that `mustShow`. They stand in a
 * `Frame`, over a button that shows `more`.
 */
export function FirstFew({ entries, first = FIRST, more = MORE, mustShow, Frame = Fragment, children }) {
  const { t } = useFormat();
  const [added, setAdded] = useState(0);
  const count = first + added;
  const shown = entries.flatMap((entry, index) => (index < count || mustShow?.(entry) ? [children(entry, index)] : []));
  return (
    <>
      <Frame>{shown}</Frame>
      {entries.length > shown.length && (
        <Button
          small
          kind="link"
          title={t('common.showMore', { left: entries.length - shown.length })}
          onPress={() => setAdded(added + more)}
        />
      )}
    </>
  );
}
