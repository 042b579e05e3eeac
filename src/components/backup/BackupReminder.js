import { View } from 'react-native';
import { PUT_OFF_DAYS, REMIND_AFTER_DAYS, isPutOff, unsavedDays } from '../../domain/backupReminder';
import { fileJob, putOffReminder } from '../../hooks/backup';
import { useFormat } from '../../hooks/useFormat';
import { useBackupStatus } from '../../store/backup';
import { openOverlay } from '../../store/overlays';
import { useTicker } from '../../store/ticker';
import { GUTTER, RADIUS, TARGET, themedStyles, wash } from '../../theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { FILL } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { backUp, backUpToFolderNow, offerBackup } from './backUp';
import { FolderSheet } from './FolderSheet';
import { problemKind } from './wording';

/** The line's `words`, its `action` with `onPress`, and whether it `canWait`; or null. */
function useLine() {
  const { t } = useFormat();
  const { unsavedSinceSec, putOffSec, folder, ready } = useBackupStatus();
  const percent = fileJob.usePercent();
  const days = useTicker(({ coarseSec }) => unsavedDays(unsavedSinceSec, coarseSec));
  const isQuiet = useTicker(({ coarseSec }) => isPutOff(putOffSec, coarseSec));
  const sharing = { sharesAtOnce: true };

  if (ready)
    return { words: t('backup.readyTitle'), action: t('common.save'), onPress: () => offerBackup(ready, sharing) };
  if (percent !== null) return { words: t('backup.progress', { percent }), onPress: () => backUp(sharing) };
  if (isQuiet) return null;
  if (folder?.problem) {
    const kind = problemKind(folder.problem);
    const words = t(`backupFolder.problems.${kind}`);
    return kind === 'notAllowed'
      ? { words, action: t('backupFolder.allow'), onPress: backUpToFolderNow, canWait: true }
      : { words, action: t('backupFolder.mend'), onPress: () => openOverlay(FolderSheet), canWait: true };
  }
  if (days < REMIND_AFTER_DAYS) return null;
  const onPress = folder ? backUpToFolderNow : () => backUp(sharing);
  return { words: t('backup.due', { count: days }), action: t('backup.backUp'), onPress, canWait: true };
}

/** One line for the Ledger, and mostly nothing: a backup that is due, under way or ready, or a folder that failed. */
export function BackupReminder() {
  const styles = useStyles();
  const { t, list } = useFormat();
  const line = useLine();
  if (!line) return null;
  const { words, action, onPress, canWait } = line;
  return (
    <View style={styles.line}>
      <Touch
        label={list([words, action].filter(Boolean))}
        onPress={onPress}
        style={[styles.main, !canWait && styles.alone]}
      >
        <Icon name="shield-outline" size={16} color="plum" />
        <Txt variant="small" lines={2} style={FILL}>
          {words}
        </Txt>
        {action ? (
          <Txt variant="strong" color="plum">
            {action}
          </Txt>
        ) : null}
      </Touch>
      {canWait && (
        <IconButton
          icon="close"
          size={18}
          color="muted"
          label={t('backup.putOff', { days: PUT_OFF_DAYS })}
          onPress={putOffReminder}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    marginHorizontal: GUTTER,
    marginBottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: wash(colors.plum),
  },
  main: { flex: 1, minHeight: TARGET, paddingLeft: 14, flexDirection: 'row', alignItems: 'center', gap: 8 },
  alone: { paddingRight: 16 },
}));
