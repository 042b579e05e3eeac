import { memo } from 'react';
import { quickRow } from '../../domain/categories';
import { useCategories } from '../../hooks/categories';
import { useLiveQuery } from '../../hooks/data';
import { loadPresent } from '../../services/ledgerReads';
import { Loaded } from '../common/Loaded';
import { LivePrompt } from './LivePrompt';
import { LiveSlab } from './LiveSlab';
import { QuickRow } from './QuickRow';
import { openStart } from './StartSheet';
import { switchActivity } from './switchActivity';

/** What is running now, and the ways to start what comes next. */
export const Dock = memo(function Dock({ onStarted }) {
  const { all, byId } = useCategories();
  const query = useLiveQuery(loadPresent);
  return (
    <Loaded query={query}>
      {(present) => {
        const category = byId[present.live?.categoryId];
        const start = async () => (await openStart()) && onStarted();
        return (
          <>
            <LivePrompt present={present} category={category} />
            <LiveSlab present={present} category={category} onStart={start} />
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
