import { router } from 'expo-router';
import { idleDays, itemFigures } from '../../domain/itemFigures';
import { dateAt } from '../../domain/zones';
import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { loadItemLife } from '../../services/items';
import { useCoarseNow, useToday } from '../../store/ticker';
import { BlockList } from '../blockList/BlockList';
import { HoursByMonth } from '../chart/HoursByMonth';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { Across, Down, FILL } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { Txt } from '../common/Txt';
import { PhotoStrip } from '../photo/PhotoStrip';
import { CostSlab } from './CostSlab';
import { ItemActions } from './ItemActions';
import { ItemFacts } from './ItemFacts';
import { ItemPicture } from './ItemPicture';
import { LifeStory } from './LifeStory';
import { editUpkeep } from './UpkeepSheet';
import { statusBadge } from './wording';

const openForm = (id) => router.navigate({ pathname: '/item/form', params: { id } });

function Section({ title, children }) {
  return (
    <Across wrap>
      <Txt variant="heading" role="heading" aria-level={2} style={FILL}>
        {title}
      </Txt>
      {children}
    </Across>
  );
}

function Overview({ item, figures, today }) {
  const { t, zone } = useFormat();
  const idle = idleDays(item, figures, { today, zone });
  const lastUsedOn = figures.lastSec !== null && dateAt(figures.lastSec, zone);
  return (
    <Down gap={14}>
      <Across gap={14}>
        <ItemPicture photo={item.photos[0]} />
        <Down gap={6} style={FILL}>
          <Txt variant="headline" role="heading" aria-level={2}>
            {item.name}
          </Txt>
          <Across wrap gap={6}>
            <Badge {...statusBadge(item, figures, t)} />
            {idle && <Badge color="orange" title={t('item.idle', { count: idle })} />}
          </Across>
        </Down>
      </Across>
      <CostSlab item={item} figures={figures} />
      <ItemFacts item={item} figures={figures} />
      {(item.priceMinor === null || !item.purchasedOn) && (
        <Button
          small
          kind="soft"
          title={t(item.priceMinor === null ? 'item.addPrice' : 'item.addDate')}
          onPress={() => openForm(item.id)}
        />
      )}
      {lastUsedOn && (
        <HoursByMonth refId={item.id} firstDate={dateAt(item.usage.firstSec, zone)} lastDate={lastUsedOn} />
      )}
      <Section title={t('item.life')}>
        <Button small kind="soft" icon="add" title={t('item.upkeep.add')} onPress={() => editUpkeep(item)} />
      </Section>
      <LifeStory item={item} />
      {item.note ? (
        <Card>
          <Field label={t('common.note')}>
            <Txt selectable>{item.note}</Txt>
          </Field>
        </Card>
      ) : null}
      {['photos', 'receipts'].map(
        (list) =>
          item[list].length > 0 && (
            <Field key={list} label={t(`item.${list}`)}>
              <PhotoStrip photos={item[list]} />
            </Field>
          ),
      )}
      <Section title={t('usage.blocks')} />
    </Down>
  );
}

function Life({ item }) {
  const { t } = useFormat();
  const today = useToday();
  const figures = itemFigures(item, { today, nowSec: useCoarseNow() });
  return (
    <>
      <BlockList
        filter={{ refIds: [item.id] }}
        header={<Overview item={item} figures={figures} today={today} />}
        emptyMessage={t(item.retiredOn ? 'item.noBlocksRetired' : 'item.noBlocks')}
      />
      <ItemActions item={item} isInUse={figures.isInUse} />
    </>
  );
}

export function ItemPage({ id }) {
  const { t } = useFormat();
  const query = useScreenQuery(loadItemLife, id);
  const edit = query.data && (
    <IconButton icon="create-outline" color="plum" label={t('item.edit')} onPress={() => openForm(id)} />
  );
  return (
    <Screen title={t('item.one')} action={edit}>
      <Loaded query={query}>{(item) => <Life item={item} />}</Loaded>
    </Screen>
  );
}
