import { useEffect, useMemo, useState } from 'react';
import { loadBlockPage, loadListTotals } from '../services/blockList';
import { useLaterQuery, usePagedQuery } from './data';

// Longer than the time between two keys. Summing all that holds one letter would hold up the search for two.
const PAUSE_MS = 250;

function useIsTyping(text) {
  const [restedText, setRestedText] = useState();
  useEffect(() => {
    const timer = setTimeout(() => setRestedText(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text !== restedText;
}

/** A list's `query`, its `rows` as { block, page }, and its `totals`, which follow the first page. */
export function useBlockList(filter, isOldestFirst) {
  const query = usePagedQuery(loadBlockPage, { ...filter, isOldestFirst });
  const rows = useMemo(
    () => query.data?.pages.flatMap((page) => page.blocks.map((block) => ({ block, page }))) ?? [],
    [query.data],
  );
  const isTyping = useIsTyping(filter.text);
  const waits = !query.data || query.isPlaceholderData || (isTyping && query.hasNextPage);
  return { query, rows, totals: useLaterQuery({ waits }, loadListTotals, filter).data };
}
