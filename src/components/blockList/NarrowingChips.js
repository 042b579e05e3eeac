import { memo } from 'react';
import { withNarrower } from '../../domain/narrowing';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../common/Chip';
import { ChipRail } from '../common/ChipRail';
import { Across } from '../common/Layout';
import { NARROWINGS } from './narrowings';

/** The ways to narrow a list, over those in force. A tap on one of the latter lifts it. */
export const NarrowingChips = memo(function NarrowingChips({ view: { narrowers, change } }) {
  const format = useFormat();
  const { t } = format;
  async function narrow(way) {
    const { icon, pick } = NARROWINGS[way];
    const picked = await pick(format);
    if (picked) change({ narrowers: withNarrower(narrowers, { key: way, icon, ...picked }) });
  }
  return (
    <>
      <ChipRail role="group" aria-label={t('blockList.filters')}>
        {Object.entries(NARROWINGS).map(([way, { icon }]) => {
          const title = t(`blockList.ways.${way}`);
          return (
            <Chip
              key={way}
              icon={icon}
              title={title}
              label={t('blockList.filterBy', { title })}
              onPress={() => narrow(way)}
            />
          );
        })}
      </ChipRail>
      {narrowers.length > 0 && (
        <Across wrap gap={6}>
          {narrowers.map(({ key, icon, title }) => (
            <Chip
              key={key}
              role="checkbox"
              isChosen
              icon={icon}
              trailingIcon="close"
              title={title}
              onPress={() => change({ narrowers: narrowers.filter((other) => other.key !== key) })}
            />
          ))}
        </Across>
      )}
    </>
  );
});
