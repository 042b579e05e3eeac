import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { Button } from './Button';

const FIRST = 6;
const MORE = 25;

/** Calls `children` with each of the first few `entries`, over a button that shows more. */
export function FirstFew({ entries, first = FIRST, children }) {
  const { t } = useFormat();
  const [count, setCount] = useState(first);
  return (
    <>
      {entries.slice(0, count).map(children)}
      {entries.length > count && (
        <Button
          small
          kind="link"
          title={t('common.showMore', { left: entries.length - count })}
          onPress={() => setCount(count + MORE)}
        />
      )}
    </>
  );
}
