import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { quickRow } from '../../domain/categories';
import { useCategories } from '../../hooks/categories';
import { useLiveQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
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

/** What is running now, and the ways to start what comes next. */
export const Dock = memo(function Dock({ onStarted }) {
  const { all, byId } = useCategories();
  const format = useFormat();
  const nowSec = useCoarseNow();
  const { height, fontScale } = useWindowDimensions();
  const query = useLiveQuery(loadPresent);
  return (
    <Loaded query={query}>
      {(present) => {
        const category = byId[present.live?.categoryId];
        const prompt = promptFor({ ...present, nowSec, category: category?.title }, format);
        const start = async () => (await openStart()) && onStarted();
        return (
          <>
            {prompt && <LivePrompt prompt={prompt} />}
            <LiveSlab present={present} category={category} onStart={start}>
              {present.live && (!prompt || height / fontScale >= ROOMY_HEIGHT) && <LiveChips present={present} />}
            </LiveSlab>
            <QuickRow
              places={quickRow(all, present.habits, present.live?.categoryId)}
              byId={byId}
              onSwitch={(categoryId) => switchActivity({ categoryId }).then(onStarted)}
            />
          </>
        );
      }}
    </Loaded>
  );
});
