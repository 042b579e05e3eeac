import { checkSplit } from '../../domain/edits/reshape';
import { METRIC_DECIMALS } from '../../domain/metrics';
import { refusalOf } from '../../domain/refusal';
import { useCategories } from '../../hooks/categories';
import { callService } from '../../hooks/data';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { loadDetailNames } from '../../services/ledgerReads';
import { openOverlay } from '../../store/overlays';
import { useCoarseNow } from '../../store/ticker';
import { CategoryField } from '../category/CategoryField';
import { Button } from '../common/Button';
import { FormSheet } from '../common/FormSheet';
import { InstantField } from '../common/InstantField';
import { Down } from '../common/Layout';
import { Tick } from '../common/Tick';
import { Txt } from '../common/Txt';
import { Thumbnail } from '../photo/Thumbnail';
import { middleOf, pickingWithin, rangeInside, refuseUnpicked } from './cuts';
import { openInsert } from './InsertSheet';
import { split } from './reshape';
import { SpanPreview } from './SpanPreview';

/** What stays on the first half unless it is moved, as { id, title, photo }. */
function movableDetails(block, named, format) {
  const { t } = format;
  const metricText = ({ metricId, value }) => {
    const { name, type, unit } = named[metricId];
    return `${name}: ${type === 'boolean' ? t(value ? 'metric.yes' : 'metric.no') : format.number(value, METRIC_DECIMALS)} ${unit}`;
  };
  return [
    ...(block.note ? [{ id: 'note', title: `${t('common.note')}: ${block.note}` }] : []),
    ...block.entries.map((entry) => ({ id: entry.id, title: `${format.entry(entry)} ${entry.label}`.trim() })),
    ...block.photos.map((photo, index) => ({
      id: photo.id,
      photo,
      title: t('ledger.split.photo', { number: index + 1 }),
    })),
    ...block.metrics.map((metric) => ({ id: metric.id, title: metricText(metric).trim() })),
  ];
}

function SplitSheet({ block, atSec, named, close }) {
  const format = useFormat();
  const { t } = format;
  const { byId } = useCategories();
  const nowSec = useCoarseNow();
  const range = rangeInside(block, nowSec);
  const form = useForm({ atSec: atSec ?? middleOf(range), categoryId: block.categoryId, moved: [] });
  const { moved, categoryId } = form.values;
  const pickedSec = form.values.atSec;
  const refusal = pickedSec && refusalOf(() => checkSplit(block, pickedSec, nowSec));
  const splitSec = refusal ? null : pickedSec;
  const halves = [
    { ...block, endSec: splitSec },
    { ...block, startSec: splitSec, categoryId },
  ];
  const details = movableDetails(block, named, format);
  function save(values) {
    refuseUnpicked(splitSec);
    return split(block, values);
  }
  return (
    <FormSheet
      title={t('ledger.split.title', { category: byId[block.categoryId].title })}
      saveTitle={t('ledger.split.action')}
      form={form}
      isDirty={false}
      onSave={save}
      close={close}
    >
      <SpanPreview parts={splitSec ? halves : [block]} />
      <InstantField label={t('ledger.split.at')} {...pickingWithin(range)} {...form.field('atSec')} error={refusal} />
      <CategoryField label={t('ledger.split.secondCategory')} {...form.field('categoryId')} />
      {details.length > 0 && (
        <Down gap={0}>
          <Txt variant="label">{t('ledger.split.move')}</Txt>
          {details.map(({ id, title, photo }) => (
            <Tick
              key={id}
              title={title}
              leading={photo && <Thumbnail photo={photo} size={36} />}
              value={moved.includes(id)}
              onChange={(isMoved) =>
                form.set({ moved: isMoved ? [...moved, id] : moved.filter((other) => other !== id) })
              }
            />
          ))}
        </Down>
      )}
      <Button small kind="link" title={t('ledger.insert.instead')} onPress={() => close(openInsert(block, splitSec))} />
    </FormSheet>
  );
}

/** Resolves to something true once the block has been split. Without `atSec` it suggests the middle. */
export const openSplit = async (block, atSec) =>
  openOverlay(SplitSheet, { block, atSec, named: await callService(loadDetailNames, [block]) });
