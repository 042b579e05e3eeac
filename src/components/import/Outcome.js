import { LINK_KINDS } from '../../domain/block';
import { addsAnything } from '../../domain/import/plan';
import { dateAt } from '../../domain/zones';
import { useFormat } from '../../hooks/useFormat';
import { Blank } from '../common/Blank';
import { Slab } from '../common/Card';
import { Txt } from '../common/Txt';

/** Why nothing would be added: the one thing that is wrong, or else where to read what is. */
function explainNothing(format, { problem, unread, sheets, groups }) {
  const problems = [...unread, ...sheets].map((part) => part.problem);
  if (problem || (problems.length === 1 && problems[0])) return format.error(problem ?? problems[0]);
  const reasons = groups.map(({ reason }) => reason);
  return format.t(reasons.includes('recorded') ? 'import.allRecorded' : 'import.seeReasons');
}

function describeDates(format, pieces) {
  const [first, last] = [pieces[0].startSec, pieces.at(-1).endSec - 1].map((sec) =>
    format.date(dateAt(sec, format.zone)),
  );
  return first === last ? first : `${first} – ${last}`;
}

/** Those of the `counts` that are not 0, in words. */
const listCounts = (format, counts) =>
  format.list(
    Object.entries(counts).flatMap(([kind, count]) => (count ? format.t(`import.counts.${kind}`, { count }) : [])),
  );

/** What an import would add, or why that is nothing. */
export function Outcome({ plan }) {
  const format = useFormat();
  const { t } = format;
  if (plan.problem || !addsAnything(plan)) {
    return (
      <Blank
        icon="document-outline"
        color="orange"
        title={t('import.nothing')}
        message={explainNothing(format, plan)}
      />
    );
  }
  const { pieces, links, counts } = plan;
  const linked = listCounts(
    format,
    Object.fromEntries(LINK_KINDS.map((kind) => [kind, links.filter((link) => link.kind === kind).length])),
  );
  const unread = [...plan.unread, ...plan.sheets].filter(({ problem }) => problem).length;
  const lost = listCounts(format, { unread, leftOut: counts.leftOut, trimmed: counts.trimmed });
  return (
    <Slab>
      <Txt variant="label" color="apricot">
        {t('import.ready')}
      </Txt>
      <Txt variant="headline" color="onSlab" role="heading" aria-level={2}>
        {listCounts(format, { block: pieces.length, item: plan.items.length, upkeep: plan.upkeep.length })}
      </Txt>
      {pieces.length > 0 && (
        <Txt variant="strong" color="onSlab">
          {`${format.duration(plan.seconds)}\n${describeDates(format, pieces)}`}
        </Txt>
      )}
      {linked ? <Txt color="onSlabMuted">{t('import.linkedTo', { names: linked })}</Txt> : null}
      {lost ? <Txt color="apricot">{lost}</Txt> : null}
      <Txt variant="small" color="onSlabMuted">
        {t('import.notYet')}
      </Txt>
    </Slab>
  );
}
