import { StyleSheet } from 'react-native';
import { ZONE_NAMES } from '../../domain/import/zoneNames';
import { useFormat } from '../../hooks/useFormat';
import { GUTTER } from '../../theme';
import { FirstFew } from '../common/FirstFew';
import { Down } from '../common/Layout';
import { pickOption } from '../common/OptionSheet';
import { Row } from '../common/Row';
import { Txt } from '../common/Txt';
import { RowGroup } from '../settings/RowGroup';
import { chooseColumns } from './ColumnsSheet';
import { askAgain } from './Question';
import { answerTitle, sheetTitle, zoneTitle } from './wording';

/** A sheet that is no app's own shows how its columns were understood. */
function Guess({ sheet: { headings, roles, kind } }) {
  const { t } = useFormat();
  const pairs = roles.flatMap((role, column) => {
    const heading = headings[column] || t('import.column', { number: column + 1 });
    return role ? `${heading} → ${t(`import.roles.${kind}.${role}`)}` : [];
  });
  return <Line>{pairs.join('\n')}</Line>;
}

const Line = ({ children, color = 'muted' }) =>
  children ? (
    <Txt color={color} style={styles.line}>
      {children}
    </Txt>
  ) : null;

/** A file or a sheet of one. Its `problem` is shown here unless it is the only one, which heads the screen. */
function Part({ part, isAlone, onColumns }) {
  const format = useFormat();
  const { t } = format;
  const { source, problem } = part;
  const hasColumns = Boolean(source) && !part.addsHeader && part.kind !== 'money';
  async function change() {
    const columns = await chooseColumns(part);
    if (columns) await onColumns(part.key, columns);
  }
  return (
    <Down gap={0}>
      <Row
        icon={problem ? 'alert-circle-outline' : 'document-text-outline'}
        title={sheetTitle(part)}
        detail={source && t(`import.sources.${source.name}`)}
        value={hasColumns && t('import.columns')}
        onPress={hasColumns ? change : undefined}
      />
      {problem && !isAlone && <Line color="orange">{format.error(problem)}</Line>}
      {source?.name === 'sheet' && (!problem || isAlone) && <Guess sheet={part} />}
    </Down>
  );
}

/** What was found, and all that can be changed about how it is read. */
export function ReadingSettings({ draft }) {
  const format = useFormat();
  const { t } = format;
  const { plan, answered } = draft;
  const parts = [...plan.sheets, ...plan.unread].sort((a, b) => !a.problem - !b.problem);

  async function changeZone() {
    const zones = [...new Set([plan.zone, format.zone, ...ZONE_NAMES])];
    const options = zones.map((value) => ({ value, title: zoneTitle(value) }));
    const zone = await pickOption({ title: t('import.zone'), options, value: plan.zone });
    if (zone && zone !== plan.zone) await draft.setZone(zone);
  }

  async function changeAnswer(question) {
    const value = await askAgain(question);
    if (value !== undefined && value !== question.answer) await draft.answer(question.key, value);
  }

  return (
    <RowGroup title={t('import.found')}>
      <FirstFew entries={parts}>
        {(part, index) => <Part key={index} part={part} isAlone={parts.length === 1} onColumns={draft.setColumns} />}
      </FirstFew>
      {answered.map((question) => (
        <Row
          key={question.key}
          icon="help-circle-outline"
          title={t(`import.topics.${question.topic}`)}
          value={answerTitle(format, question.topic, question.answer)}
          onPress={() => changeAnswer(question)}
        />
      ))}
      {plan.needsZone && (
        <Row icon="globe-outline" title={t('import.zone')} value={zoneTitle(plan.zone)} onPress={changeZone} />
      )}
    </RowGroup>
  );
}

// In line with a row's title.
const styles = StyleSheet.create({ line: { paddingLeft: 48, paddingRight: GUTTER, paddingBottom: 12 } });
