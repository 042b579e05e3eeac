import { useCallback, useEffect, useState } from 'react';
import { BACKUP_MIME_TYPE } from '../../domain/backup';
import { markBackupKept, sharePart } from '../../hooks/backup';
import { canPickFolder, pickFolder } from '../../hooks/folders';
import { useFormat } from '../../hooks/useFormat';
import { showNotice } from '../../store/notice';
import { showProblem } from '../../store/problem';
import { Button } from '../common/Button';
import { Down } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';
import { saveWithProgress } from '../export/saveToFolder';
import { describeSize } from './wording';

/** No system says whether a shared file was kept, so such a backup counts only once the keeper says so. */
export function ReadySheet({ backup, sharesAtOnce, close }) {
  const format = useFormat();
  const { t } = format;
  const { parts, missingPhotos } = backup;
  const [handedOver, setHandedOver] = useState([]);

  const handOver = useCallback(
    (part) => sharePart(part).then(() => setHandedOver((earlier) => [...earlier, part])),
    [],
  );
  useEffect(() => {
    if (sharesAtOnce && parts.length === 1) handOver(parts[0]).catch(showProblem);
  }, [sharesAtOnce, parts, handOver]);

  async function finish() {
    await markBackupKept(backup);
    close();
    showNotice(t('backup.noted'));
  }
  async function saveAll() {
    const folder = await pickFolder();
    const files = { paths: parts.map(({ path }) => path), mimeType: BACKUP_MIME_TYPE };
    if (folder && (await saveWithProgress(folder, files))) await finish();
  }

  const isAllHandedOver = parts.every((part) => handedOver.includes(part));
  const footer = <Button title={t('backup.kept')} disabled={!isAllHandedOver} onPress={finish} />;
  return (
    <Sheet title={t('backup.readyTitle')} close={close} footer={footer}>
      <Txt color="muted">{t('backup.ready', { count: parts.length })}</Txt>
      {missingPhotos > 0 && <Txt color="coral">{t('backup.photosLeftOut', { count: missingPhotos })}</Txt>}
      <Down>
        {parts.map((part, index) => (
          <Down key={part.path}>
            <Txt variant="strong">{`${part.name} · ${describeSize(format, part.size)}`}</Txt>
            <Button
              kind={handedOver.includes(part) ? 'quiet' : 'soft'}
              icon={handedOver.includes(part) ? 'checkmark' : 'share-outline'}
              title={t(parts.length > 1 ? 'backup.savePart' : 'backup.saveFile', { part: index + 1 })}
              onPress={() => handOver(part)}
            />
          </Down>
        ))}
        {canPickFolder && (
          <Button kind="soft" icon="folder-outline" title={t('backupFolder.saveTo')} onPress={saveAll} />
        )}
      </Down>
    </Sheet>
  );
}
