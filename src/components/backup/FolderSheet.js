import { KEPT_DAYS } from '../../domain/backupFolder';
import { chooseBackupFolder, turnFolderBackupOff } from '../../hooks/backup';
import { useFormat } from '../../hooks/useFormat';
import { useBackupStatus } from '../../store/backup';
import { Button } from '../common/Button';
import { Across, FILL } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';
import { backUp, backUpToFolderNow } from './backUp';
import { Fact } from './Fact';
import { folderName, problemKind } from './wording';

const choose = async () => (await chooseBackupFolder()) && backUpToFolderNow();

/** Automatic backup: turning it on and off, and what stands in its way. */
export function FolderSheet({ close }) {
  const format = useFormat();
  const { t } = format;
  const folder = useBackupStatus((status) => status.folder);
  const footer = folder ? (
    <>
      <Button title={t('backupFolder.now')} onPress={backUpToFolderNow} />
      <Across>
        <Button small kind="quiet" style={FILL} title={t('backupFolder.change')} onPress={choose} />
        <Button small kind="quiet" style={FILL} title={t('backupFolder.turnOff')} onPress={turnFolderBackupOff} />
      </Across>
    </>
  ) : (
    <Button icon="folder-outline" title={t('backupFolder.choose')} onPress={choose} />
  );
  return (
    <Sheet title={t('backupFolder.title')} close={close} footer={footer}>
      {folder?.problem && (
        <>
          <Txt color="coral">{t(`backupFolder.errors.${problemKind(folder.problem)}`)}</Txt>
          <Button small kind="soft" title={t('backupFolder.fileInstead')} onPress={() => backUp()} />
        </>
      )}
      {folder && <Fact label={t('backupFolder.folder')}>{folderName(format, folder)}</Fact>}
      {folder && (
        <Fact label={t('backupFolder.newest')}>
          {folder.lastDate ? format.date(folder.lastDate) : t('backup.never')}
        </Fact>
      )}
      <Txt color="muted">{t('backupFolder.about', KEPT_DAYS)}</Txt>
      <Txt color="muted">{t('backupFolder.where')}</Txt>
    </Sheet>
  );
}
