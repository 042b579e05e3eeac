import { memo } from 'react';
import { quickRow } from '../../domain/categories';
import { useCategories } from '../../hooks/categories';
import { startBlock, usePresent } from '../../hooks/ledger';
import { openOverlay } from '../../store/overlays';
import { Loaded } from '../common/Loaded';
import { LivePrompt } from './LivePrompt';
import { LiveSlab } from './LiveSlab';
import { QuickRow } from './QuickRow';
import { StartSheet } from './StartSheet';

/** What is running now, and the ways to start what comes next. */
export const Dock = memo(function Dock({ onStarted }) {
  const { all, byId } = useCategories();
  const query = usePresent();
  return (
    <Loaded query={query}>
      {(present) => {
        const category = byId[present.live?.categoryId];
        const start = async () => (await openOverlay(StartSheet, { last: present.last })) && onStarted();
        return (
          <>
            {present.live && <LivePrompt present={present} category={category} />}
            <LiveSlab present={present} category={category} onStart={start} />
            <QuickRow
              places={quickRow(all, present.habits, present.live?.categoryId)}
              onSwitch={(categoryId) => startBlock({ categoryId }).then(onStarted)}
            />
          </>
        );
      }}
    </Loaded>
  );
});
