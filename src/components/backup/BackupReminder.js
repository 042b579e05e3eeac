import { UNSAVED_DAYS_LIMIT } from '../../domain/backup';
import { useIsBackupDue } from '../../hooks/backup';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { backUp } from './backUp';

/** Nothing, until enough days of records are in no backup. */
export function BackupReminder() {
  const { t } = useFormat();
  if (!useIsBackupDue()) return null;
  return (
    <Card flush>
      <Row
        icon="shield-outline"
        title={t('backup.dueTitle')}
        detail={t('backup.due', { days: UNSAVED_DAYS_LIMIT })}
        onPress={backUp}
      />
    </Card>
  );
}
