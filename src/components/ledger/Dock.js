import { memo, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { quickRow } from '../../domain/categories';
import { useCategories } from '../../hooks/categories';
import { useLiveQuery } from '../../hooks/data';
import { showSwitchAhead, useUnstoredLive } from '../../hooks/ledger';
import { useFormat } from '../../hooks/useFormat';
import { useStable } from '../../hooks/useStable';
import { loadPresent } from '../../services/present';
import { useCoarseNow } from '../../store/ticker';
import { Loaded } from '../common/Loaded';
import { LiveChips } from '../live/LiveChips';
import { LivePrompt } from './LivePrompt';
import { promptFor } from './livePrompts';
import { LiveSlab } from './LiveSlab';
import { QuickRow } from './QuickRow';
import { openStart } from './StartSheet';
import { switchActivity } from './switchActivity';

// On a shorter screen a prompt takes the place of the live block's chips, and not of the timeline.
const ROOMY_HEIGHT = 760;

function Present({ present, categories: { all, byId }, onStarted }) {
  const format = useFormat();
  const nowSec = useCoarseNow();
  const { height, fontScale } = useWindowDimensions();
  const unstored = useUnstoredLive();
  const live = unstored ?? present.live;
  const category = byId[live?.categoryId];
  const prompt = !unstored && promptFor({ ...present, nowSec, category: category?.title }, format);
  // The row waits for the stored switch, so that it is dealt anew once.
  const places = useMemo(() => quickRow(all, present.habits, present.live?.categoryId), [all, present]);
  const { start, switchTo } = useStable({
    start: async () => (await openStart()) && onStarted(),
    switchTo: (categoryId) => showSwitchAhead(present.last, categoryId, switchActivity).then(onStarted),
  });
  return (
    <>
      {prompt && <LivePrompt prompt={prompt} />}
      <LiveSlab live={live} last={present.last} category={category} onStart={start}>
        {live && (!prompt || height / fontScale >= ROOMY_HEIGHT) && <LiveChips live={live} present={present} />}
      </LiveSlab>
      <QuickRow places={places} byId={byId} onSwitch={switchTo} />
    </>
  );
}

/** What is running now, and the ways to start what comes next. */
export const Dock = memo(function Dock({ onStarted }) {
  const categories = useCategories();
  return (
    <Loaded query={useLiveQuery(loadPresent)}>
      {(present) => <Present present={present} categories={categories} onStarted={onStarted} />}
    </Loaded>
  );
});
