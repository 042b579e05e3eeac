import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { Button } from './Button';

const FIRST = 6;
const MORE = 25;

/** Calls `children` with the `first` few `entries` and any later one that `mustShow`, over a button that shows `more`. */
export function FirstFew({ entries, first = FIRST, more = MORE, mustShow, buttonStyle, children }) {
  const { t } = useFormat();
  const [count, setCount] = useState(first);
  const shown = entries.flatMap((entry, index) => (index < count || mustShow?.(entry) ? [children(entry, index)] : []));
  return (
    <>
      {shown}
      {entries.length > shown.length && (
        <Button
          small
          kind="link"
          title={t('common.showMore', { left: entries.length - shown.length })}
          onPress={() => setCount(count + more)}
          style={buttonStyle}
        />
      )}
    </>
  );
}
