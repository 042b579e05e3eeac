import { canBackUpAutomatically } from '../../hooks/backup';
import { canPickFolder } from '../../hooks/folders';
import { useFormat } from '../../hooks/useFormat';
import { useBackupStatus } from '../../store/backup';
import { openOverlay } from '../../store/overlays';
import { Row } from '../common/Row';
import { ImportRow } from '../import/entry';
import { SafetyCopiesRow } from '../safety/SafetyCopiesRow';
import { RowGroup } from '../settings/RowGroup';
import { backUp } from './backUp';
import { DeleteAllSheet } from './DeleteAllSheet';
import { FolderSheet } from './FolderSheet';
import { restore, restoreFromFolder } from './restore';
import { describeDay, folderName, problemKind } from './wording';

function describeFolder(format, folder) {
  if (!folder) return format.t('backupFolder.off');
  return folder.problem ? format.t(`backupFolder.problems.${problemKind(folder.problem)}`) : folderName(format, folder);
}

export function DataSettings() {
  const format = useFormat();
  const { t } = format;
  const { lastBackupSec: lastSec, folder } = useBackupStatus();
  const last = lastSec ? t('backup.last', { date: describeDay(format, lastSec) }) : t('backup.never');
  return (
    <RowGroup title={t('backup.section')}>
      <Row icon="archive-outline" title={t('backup.backUp')} detail={last} onPress={() => backUp()} />
      {canBackUpAutomatically && (
        <Row
          icon="sync-outline"
          title={t('backupFolder.title')}
          detail={describeFolder(format, folder)}
          onPress={() => openOverlay(FolderSheet)}
        />
      )}
      <Row icon="refresh-outline" title={t('backup.restoreFrom')} onPress={restore} />
      {canPickFolder && (
        <Row icon="folder-open-outline" title={t('backupFolder.restoreFrom')} onPress={restoreFromFolder} />
      )}
      <ImportRow />
      <SafetyCopiesRow />
      <Row icon="trash-outline" title={t('backup.deleteAll')} onPress={() => openOverlay(DeleteAllSheet)} />
    </RowGroup>
  );
}
