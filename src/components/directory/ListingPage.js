import { router } from 'expo-router';
import { STEP_LIFE_DAYS } from '../../domain/steps';
import { usageSoFar } from '../../domain/usage';
import { runAction } from '../../hooks/actions';
import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { deleteListing, loadListing } from '../../services/directory';
import { useCoarseNow } from '../../store/ticker';
import { BlockList } from '../blockList/BlockList';
import { Patterns } from '../chart/Patterns';
import { Card } from '../common/Card';
import { askToDelete } from '../common/Dialog';
import { FactTiles } from '../common/FactTiles';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { Down } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { Screen, goBack } from '../common/Screen';
import { Txt } from '../common/Txt';
import { editNamed } from './NamedSheet';
import { editTag } from './TagSheets';

function deletionQuestion({ name, path, refIds, usage, budgets }, format) {
  const counted = (key, count, more) => count > 0 && format.t(`directory.deleting.${key}`, { count, ...more });
  const effects = [
    counted('descendants', refIds.length - 1),
    counted('blocks', usage.blocks),
    counted('budgets', budgets.length, { names: format.list(budgets.map((budget) => budget.name)) }),
    format.t('history.undoable', { days: STEP_LIFE_DAYS }),
  ];
  return {
    title: format.t('item.deleting.title', { name: path ?? name }),
    message: effects.filter(Boolean).join('\n'),
  };
}

function Overview({ listing: { kind, id, name, path, note, refIds, usage } }) {
  const format = useFormat();
  const { t } = format;
  const { seconds } = usageSoFar(usage, useCoarseNow());
  const facts = [
    { label: t(`directory.${kind}.count`), value: format.number(kind === 'tag' ? usage.blocks : usage.runs) },
    { label: t('directory.hours'), value: format.duration(seconds) },
  ];
  return (
    <Down gap={14}>
      <Txt variant="headline" role="heading" aria-level={2}>
        {path ?? name}
      </Txt>
      {refIds.length > 1 && <Txt color="muted">{t('directory.tag.includes', { count: refIds.length - 1 })}</Txt>}
      <FactTiles facts={facts} />
      {note ? (
        <Card>
          <Field label={t('common.note')}>
            <Txt selectable>{note}</Txt>
          </Field>
        </Card>
      ) : null}
      <Patterns kind={kind} id={id} />
      <Txt variant="heading" role="heading" aria-level={2}>
        {t('usage.blocks')}
      </Txt>
    </Down>
  );
}

/** The page of a person, a place or a tag. */
export function ListingPage({ kind, id }) {
  const format = useFormat();
  const { t } = format;
  const query = useScreenQuery(loadListing, kind, id);

  async function remove() {
    if (!(await askToDelete(deletionQuestion(query.data, format)))) return false;
    await runAction(deleteListing, kind, id);
    goBack();
    return true;
  }

  async function change() {
    const step = await (kind === 'tag' ? editTag : editNamed)(query.data, remove);
    if (step?.kind === 'mergedInto') router.replace(`/${kind}/${step.id}`);
  }

  const edit = query.data && (
    <IconButton icon="create-outline" color="plum" label={t(`directory.${kind}.edit`)} onPress={change} />
  );
  return (
    <Screen title={t(`directory.${kind}.one`)} action={edit}>
      <Loaded query={query}>
        {(listing) => (
          <BlockList
            filter={{ refIds: listing.refIds }}
            header={<Overview listing={listing} />}
            emptyMessage={t('directory.noBlocks')}
          />
        )}
      </Loaded>
    </Screen>
  );
}
