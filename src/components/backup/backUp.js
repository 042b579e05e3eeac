import { useState } from 'react';
import { makeBackup, noteBackupKept, sharePart } from '../../hooks/backup';
import { useFormat } from '../../hooks/useFormat';
import { i18n } from '../../i18n';
import { showNotice } from '../../store/notice';
import { openOverlay } from '../../store/overlays';
import { Button } from '../common/Button';
import { Down } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';
import { withProgress } from '../export/ProgressSheet';
import { describeSize } from './wording';

/** No system says whether a shared file was kept, so the backup counts only once the keeper says so. */
function ReadySheet({ backup, close }) {
  const format = useFormat();
  const { t } = format;
  const { parts, missingPhotos } = backup;
  const [handedOver, setHandedOver] = useState([]);

  async function handOver(part) {
    await sharePart(part);
    setHandedOver((earlier) => [...earlier, part]);
  }
  async function finish() {
    await noteBackupKept(backup);
    close();
    showNotice(t('backup.noted'));
  }

  const isAllHandedOver = parts.every((part) => handedOver.includes(part));
  const footer = <Button title={t('backup.kept')} disabled={!isAllHandedOver} onPress={finish} />;
  return (
    <Sheet title={t('backup.readyTitle')} close={close} footer={footer}>
      <Txt color="muted">{t('backup.ready', { count: parts.length })}</Txt>
      {missingPhotos > 0 && <Txt color="coral">{t('backup.photosLeftOut', { count: missingPhotos })}</Txt>}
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
    </Sheet>
  );
}

export async function backUp() {
  const backup = await withProgress(i18n.t('backup.writing'), makeBackup);
  if (backup) await openOverlay(ReadySheet, { backup });
}
