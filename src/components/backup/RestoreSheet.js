import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { FirstFew } from '../common/FirstFew';
import { Down } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';
import { Fact } from './Fact';
import { describeFurther, describeHoldings } from './wording';

function LostPhotos({ staged: { lostPhotos, lacksFolder } }) {
  const { t, dateTime } = useFormat();
  return (
    <Down gap={4}>
      <Txt variant="strong" color="coral">
        {t(lacksFolder ? 'backup.photosInFolder' : 'backup.photosLost', { count: lostPhotos.length })}
      </Txt>
      <FirstFew entries={lostPhotos}>
        {({ id, name, startSec }) => (
          <Txt key={id}>{startSec === null ? name : `${name} · ${dateTime(startSec, 'medium')}`}</Txt>
        )}
      </FirstFew>
    </Down>
  );
}

function Contents({ label, counts, ...span }) {
  const format = useFormat();
  return (
    <Down gap={4}>
      <Fact label={label}>{describeHoldings(format, { ...counts, ...span })}</Fact>
      <Txt variant="small" color="muted">
        {describeFurther(format, counts)}
      </Txt>
    </Down>
  );
}

/** `present` is the contents of the ledger that would go, or 'nothing' or 'unreadable'. */
export function RestoreSheet({ staged, present, close }) {
  const format = useFormat();
  const { t } = format;
  const replaces = present !== 'nothing';
  const isPartial = staged.lostPhotos.length > 0;
  const confirmations = isPartial
    ? ['backup.restoreRest', 'backup.replaceWithRest']
    : ['backup.restore', 'backup.replace'];
  const footer = (
    <>
      <Button
        kind={replaces ? 'danger' : 'primary'}
        title={t(confirmations[Number(replaces)])}
        onPress={() => close(true)}
      />
      <Button kind="quiet" title={t('common.cancel')} onPress={() => close()} />
    </>
  );
  return (
    <Sheet title={t('backup.restoreTitle')} close={close} footer={footer}>
      {isPartial && <LostPhotos staged={staged} />}
      {/* A stop for the keyboard, which could not otherwise scroll a long count. */}
      <Down gap={16} tabIndex={0}>
        <Contents
          label={t('backup.holds', { made: format.dateTime(staged.createdSec, 'medium') })}
          {...staged.contents}
        />
        {typeof present === 'string' ? (
          <Fact label={t('backup.replaces')}>{t(`backup.present.${present}`)}</Fact>
        ) : (
          <Contents label={t('backup.replaces')} {...present} />
        )}
      </Down>
      {replaces && <Txt color="muted">{t('backup.replaceWarning')}</Txt>}
      {staged.isFolderOff && <Txt color="muted">{t('backupFolder.staysOff')}</Txt>}
    </Sheet>
  );
}
