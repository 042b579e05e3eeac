import { StyleSheet } from 'react-native';
import { listConcerns } from '../../domain/itemAttention';
import { itemFigures } from '../../domain/itemFigures';
import { useScreenQuery } from '../../hooks/data';
import { usePresent } from '../../hooks/items';
import { useFormat } from '../../hooks/useFormat';
import { loadItemLife } from '../../services/items';
import { TARGET } from '../../theme';
import { BlockList } from '../blockList/BlockList';
import { HoursByMonth } from '../chart/HoursByMonth';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { Across, Down, FILL } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { Txt } from '../common/Txt';
import { mergeIntoItem } from '../directory/merging';
import { PhotoStrip } from '../photo/PhotoStrip';
import { CostChart } from './CostChart';
import { CostSlab } from './CostSlab';
import { DeleteItemButton, ItemActions } from './ItemActions';
import { ItemFacts } from './ItemFacts';
import { ItemPicture } from './ItemPicture';
import { openItemForm } from './itemRoutes';
import { LifeStory } from './LifeStory';
import { Succession } from './Succession';
import { editTallies } from './Tallies';
import { UpkeepPlans } from './UpkeepPlans';
import { editUpkeep } from './UpkeepSheet';
import { Warranty } from './Warranty';
import { concernText, statusBadge } from './wording';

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

function Title({ item, figures, present }) {
  const format = useFormat();
  return (
    <Across gap={14}>
      <ItemPicture size="large" photo={item.photos[0]} kind={item.kind} />
      <Down gap={6} style={FILL}>
        <Txt variant="headline" role="heading" aria-level={2}>
          {item.name}
        </Txt>
        <Across wrap gap={6}>
          <Badge {...statusBadge(item, figures, format.t)} />
          {listConcerns([{ item, figures }], present).map((concern) => (
            <Badge key={concern.plan?.id ?? concern.reason} color="orange" title={concernText(concern, format)} />
          ))}
        </Across>
      </Down>
    </Across>
  );
}

function Overview({ item, figures, present }) {
  const format = useFormat();
  const { t } = format;
  const { id, usage, predecessor, successor } = item;
  return (
    <Down gap={14}>
      <Title item={item} figures={figures} present={present} />
      <CostSlab item={item} figures={figures} />
      {(item.priceMinor === null || !item.purchasedOn) && (
        <Button
          small
          kind="soft"
          title={t(item.priceMinor === null ? 'item.addPrice' : 'item.addDate')}
          onPress={() => openItemForm({ id })}
        />
      )}
      <ItemFacts item={item} figures={figures} />
      <Warranty item={item} />
      <CostChart item={item} figures={figures} />
      {successor && <Succession older={item} newer={successor} other={successor} />}
      {predecessor && <Succession older={predecessor} newer={item} other={predecessor} />}
      <Section title={t('item.story')}>
        <Button small kind="soft" icon="add" title={t('item.upkeep.add')} onPress={() => editUpkeep(item)} />
      </Section>
      <UpkeepPlans item={item} />
      <LifeStory item={item} />
      {item.note ? (
        <Card>
          <Field label={t('common.note')}>
            <Txt selectable>{item.note}</Txt>
          </Field>
        </Card>
      ) : null}
      {item.photos.length > 0 && (
        <Field label={t('item.photos')}>
          <PhotoStrip photos={item.photos} />
        </Field>
      )}
      <Button
        small
        kind="link"
        icon="git-merge-outline"
        title={t('merging.withItem')}
        onPress={() => mergeIntoItem(item)}
      />
      <Section title={t('item.use')} />
      <Card flush>
        <Row
          icon="checkmark-circle-outline"
          title={t('item.tallies.title')}
          value={item.talliedUses > 0 && format.number(item.talliedUses)}
          onPress={() => editTallies(item)}
        />
      </Card>
      {usage.blocks > 0 && <HoursByMonth kind="item" id={id} />}
    </Down>
  );
}

function Life({ item }) {
  const { t } = useFormat();
  const present = usePresent();
  const figures = itemFigures(item, present);
  return (
    <BlockList
      filter={{ refIds: [item.id] }}
      header={<Overview item={item} figures={figures} present={present} />}
      emptyMessage={t(item.retiredOn ? 'item.noHoursRetired' : 'item.noHours')}
      footer={<ItemActions item={item} figures={figures} />}
    />
  );
}

export function ItemPage({ id }) {
  const { t } = useFormat();
  const query = useScreenQuery(loadItemLife, id);
  const actions = query.data && (
    <Across gap={0} style={styles.actions}>
      <DeleteItemButton item={query.data} />
      <IconButton icon="create-outline" color="plum" label={t('item.edit')} onPress={() => openItemForm({ id })} />
    </Across>
  );
  return (
    <Screen title={t('item.one')} action={actions}>
      <Loaded query={query}>{(item) => <Life item={item} />}</Loaded>
    </Screen>
  );
}

// The two take the room of one, which keeps the title centred.
const styles = StyleSheet.create({ actions: { marginLeft: -TARGET } });
