import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Refusal } from '../../domain/refusal';
import { isDamage } from '../../domain/safety';
import { reopenSession, restartSession } from '../../hooks/session';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../store/session';
import { RestoreButton } from '../backup/restore';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';
import { Waiting } from '../common/Waiting';
import { recover } from '../safety/recover';
import { Welcome } from './Welcome';

// An ordinary launch is over by then. The first one after a restore also moves its photos in.
const SLOW_OPENING_MS = 800;

function Failure({ error }) {
  const format = useFormat();
  const { t } = format;
  // Any other refusal has a cause that Recover would not mend, such as a full disk.
  const canRecover = !(error instanceof Refusal) || error.code.startsWith('recovery.');
  const cause = isDamage(error) ? t('recovery.damagedFile') : format.error(error);
  return (
    <Blank
      icon="warning-outline"
      color="coral"
      title={t('trouble.failedTitle')}
      message={`${cause}\n${t('trouble.failed')}`}
    >
      {canRecover && <Button title={t('recovery.recover')} onPress={recover} />}
      <Button kind={canRecover ? 'quiet' : 'primary'} title={t('common.retry')} onPress={restartSession} />
      {error.code !== 'errors.noBrowserStorage' && <RestoreButton />}
    </Blank>
  );
}

/** Shows its children once the database is open and has an owner, and until then what stands in the way. */
export function SessionGate({ children }) {
  const { status, profile, error } = useSession();
  const { t } = useFormat();
  useEffect(() => {
    if (status === 'closed') reopenSession();
  }, [status]);
  if (status === 'opening' || status === 'closed') return <Waiting afterMs={SLOW_OPENING_MS} style={styles.centred} />;
  if (status === 'open') return profile ? children : <Welcome />;
  return (
    <View style={styles.centred}>
      {status === 'otherTab' ? (
        <Blank icon="copy-outline" title={t('trouble.otherTabTitle')} message={t('trouble.otherTab')} />
      ) : (
        <Failure error={error} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ centred: { flex: 1, justifyContent: 'center' } });
