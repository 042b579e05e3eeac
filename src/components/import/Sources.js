import { useFormat } from '../../hooks/useFormat';
import { Slab } from '../common/Card';
import { Row } from '../common/Row';
import { Txt } from '../common/Txt';
import { RowGroup } from '../settings/RowGroup';

const ICONS = {
  simpleTimeTracker: 'timer-outline',
  aTimeLogger: 'timer-outline',
  toggl: 'timer-outline',
  clockify: 'timer-outline',
  timewarrior: 'terminal-outline',
  homebox: 'cube-outline',
  ledger: 'book-outline',
  sheet: 'grid-outline',
};

/** What can be imported, and which file each app must be asked for. */
export function Sources() {
  const { t } = useFormat();
  return (
    <>
      <Slab>
        <Txt variant="headline" color="onSlab" role="heading" aria-level={2}>
          {t('import.headline')}
        </Txt>
        <Txt color="onSlabMuted">{t('import.about')}</Txt>
      </Slab>
      <RowGroup title={t('import.readable')}>
        {Object.entries(ICONS).map(([source, icon]) => (
          <Row key={source} icon={icon} title={t(`import.sources.${source}`)} detail={t(`import.wanted.${source}`)} />
        ))}
      </RowGroup>
    </>
  );
}
