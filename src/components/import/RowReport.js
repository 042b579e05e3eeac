import { FlatList } from 'react-native';
import { rowNumberOf } from '../../domain/import/layout';
import { useFormat } from '../../hooks/useFormat';
import { openOverlay } from '../../store/overlays';
import { Down } from '../common/Layout';
import { Row } from '../common/Row';
import { CONTENT } from '../common/Screen';
import { Sheet } from '../common/Sheet';
import { Txt } from '../common/Txt';
import { RowGroup } from '../settings/RowGroup';
import { sheetTitle } from './wording';

const ICONS = { leftOut: 'remove-circle-outline', trimmed: 'cut-outline', aside: 'reader-outline' };
const SHOWN_LENGTH = 5000;

/** The cells that were read, or all of a row that could not be. */
function cellsOf({ sheet, cells, reason }) {
  const isWhole = ['aside', 'unreadable'].includes(reason);
  const shown = cells.filter((cell, column) => cell.trim() && (isWhole || sheet.roles[column]));
  return shown.map((cell) => cell.trim().slice(0, SHOWN_LENGTH)).join(' · ');
}

function ReportedRow({ row, reason, namesSheet }) {
  const format = useFormat();
  const { t } = format;
  const lengthSec = row.endSec - row.startSec;
  const lost = (row.remarks ?? [])
    .filter((remark) => remark.reason === reason && remark.text)
    .map(({ text }) => text.slice(0, SHOWN_LENGTH));
  const place = [t('import.row', { row: rowNumberOf(row) }), namesSheet && sheetTitle(row.sheet)];
  return (
    <Down gap={2} accessible>
      <Txt variant="label">{place.filter(Boolean).join(' · ')}</Txt>
      <Txt>{cellsOf(row)}</Txt>
      {lost.length > 0 && <Txt color="orange">{lost.join(' · ')}</Txt>}
      {!row.reason && row.keptSec < lengthSec && (
        <Txt color="orange">
          {t('import.kept', { kept: format.duration(row.keptSec), whole: format.duration(lengthSec) })}
        </Txt>
      )}
    </Down>
  );
}

function RowsSheet({ group: { reason, rows }, namesSheet, close }) {
  const { t } = useFormat();
  return (
    <Sheet holdsList title={t(`import.reasons.${reason}`)} close={close}>
      <FlatList
        tabIndex={0}
        data={rows}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <ReportedRow row={item} reason={reason} namesSheet={namesSheet} />}
        contentContainerStyle={CONTENT}
        ListHeaderComponent={<Txt color="muted">{t(`import.explanations.${reason}`)}</Txt>}
      />
    </Sheet>
  );
}

/** What becomes of every row. A tap lists those with one reason. */
export function RowReport({ plan: { counts, groups, sheets } }) {
  const format = useFormat();
  const { t } = format;
  if (!counts.whole && !groups.length) return null;
  return (
    <RowGroup title={t('import.rows')}>
      {counts.whole > 0 && (
        <Row icon="checkmark-circle-outline" title={t('import.outcomes.whole')} value={format.number(counts.whole)} />
      )}
      {groups.map((group) => (
        <Row
          key={group.reason}
          icon={ICONS[group.outcome]}
          title={t(`import.reasons.${group.reason}`)}
          detail={t(`import.outcomes.${group.outcome}`)}
          value={format.number(group.rows.length)}
          onPress={() => openOverlay(RowsSheet, { group, namesSheet: sheets.length > 1 })}
        />
      ))}
    </RowGroup>
  );
}
