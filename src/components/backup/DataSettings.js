import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { useOwner } from '../../store/session';
import { Row } from '../common/Row';
import { SafetyCopiesRow } from '../safety/SafetyCopiesRow';
import { RowGroup } from '../settings/RowGroup';
import { backUp } from './backUp';
import { DeleteAllSheet } from './DeleteAllSheet';
import { restore } from './restore';
import { describeDay } from './wording';

export function DataSettings() {
  const format = useFormat();
  const { t } = format;
  const lastSec = useOwner()?.lastBackupSec;
  const last = lastSec ? t('backup.last', { date: describeDay(format, lastSec) }) : t('backup.never');
  return (
    <RowGroup title={t('backup.section')}>
      <Row icon="archive-outline" title={t('backup.backUp')} detail={last} onPress={backUp} />
      <Row icon="refresh-outline" title={t('backup.restoreFrom')} onPress={restore} />
      <SafetyCopiesRow />
      <Row icon="trash-outline" title={t('backup.deleteAll')} onPress={() => openOverlay(DeleteAllSheet)} />
    </RowGroup>
  );
}
