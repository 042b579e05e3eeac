import { StyleSheet } from 'react-native';
import { canPickFolder, pickFolder } from '../../hooks/folders';
import { loadReplacedContents, pickBackup, prepareFolderRestore, prepareRestore } from '../../hooks/restore';
import { switchTo } from '../../hooks/session';
import { useFormat } from '../../hooks/useFormat';
import { i18n } from '../../i18n';
import { findSeries } from '../../services/backup/fromFolder';
import { openOverlay } from '../../store/overlays';
import { Button } from '../common/Button';
import { Across } from '../common/Layout';
import { withProgress } from '../export/ProgressSheet';
import { DaysSheet } from './DaysSheet';
import { RestoreSheet } from './RestoreSheet';

const stage = (prepare, choice) => withProgress(i18n.t('backup.checking'), (options) => prepare(choice, options));

/** The whole backup is unpacked and verified before the question, so that the answer takes effect in one step. */
async function confirm(staged) {
  if (!staged) return;
  const isWanted = await openOverlay(RestoreSheet, { staged, present: await loadReplacedContents() });
  await (isWanted ? switchTo(staged) : staged.discard());
}

export const restore = async () => confirm(await pickBackup((sources) => stage(prepareRestore, sources)));

/** For a backup that was chosen in the importer. */
export const restoreFrom = async (sources) => confirm(await stage(prepareRestore, sources));

/** The list of days stays open, so that after a damaged one the day before is a tap away. */
export async function restoreFromFolder() {
  const folder = await pickFolder({ isReadOnly: true });
  if (!folder) return;
  const onChoose = async (series, day) => confirm(await stage(prepareFolderRestore, { folder, series, day }));
  await openOverlay(DaysSheet, { allSeries: await findSeries(folder), onChoose });
}

export function RestoreButton(props) {
  const { t } = useFormat();
  return (
    <Across wrap gap={0} style={styles.choices}>
      <Button kind="link" title={t('backup.restoreFrom')} onPress={restore} {...props} />
      {canPickFolder && (
        <Button
          kind="link"
          title={t('backupFolder.fromFolder')}
          label={t('backupFolder.restoreFrom')}
          onPress={restoreFromFolder}
          {...props}
        />
      )}
    </Across>
  );
}

const styles = StyleSheet.create({ choices: { justifyContent: 'center' } });
