import { useMemo } from 'react';
import { isDismissible, listConcerns } from '../../domain/itemAttention';
import { runAction } from '../../hooks/actions';
import { useLiveQuery } from '../../hooks/data';
import { usePresent, useRowsOf } from '../../hooks/items';
import { useFormat } from '../../hooks/useFormat';
import { dismissConcerns, loadItemCards } from '../../services/items';
import { openOverlay } from '../../store/overlays';
import { RADIUS, TARGET, themedStyles, wash } from '../../theme';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';
import { FirstFew } from '../common/FirstFew';
import { Icon } from '../common/Icon';
import { Down, FILL } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { ItemPicture } from './ItemPicture';
import { openItem } from './itemRoutes';
import { PlanDoneButton } from './UpkeepPlans';
import { concernText } from './wording';

/** Each upkeep that is due has a line. An item's other concerns share one, since they are dismissed together. */
function useConcernLines(rows) {
  const present = usePresent();
  return useMemo(() => {
    const lines = new Map();
    for (const concern of listConcerns(rows, present)) {
      const key = isDismissible(concern) ? concern.item.id : concern.plan.id;
      lines.set(key, [...(lines.get(key) ?? []), concern]);
    }
    return [...lines];
  }, [rows, present]);
}

function ConcernRow({ concerns, close }) {
  const format = useFormat();
  const { t } = format;
  const [{ item, plan }] = concerns;
  function open() {
    close();
    openItem(item.id);
  }
  const dismiss = (
    <Button
      small
      kind="link"
      title={t('item.dismiss')}
      label={t('item.forItem', { action: t('item.dismiss'), name: item.name })}
      onPress={() => runAction(dismissConcerns, item.id)}
    />
  );
  return (
    <Row
      leading={<ItemPicture photo={item.photo} kind={item.kind} />}
      title={item.name}
      detail={concerns.map((concern) => concernText(concern, format)).join(' · ')}
      onPress={open}
      action={plan ? <PlanDoneButton item={item} plan={plan} onDone={close} /> : dismiss}
    />
  );
}

function AttentionSheet({ close }) {
  const { t } = useFormat();
  const query = useLiveQuery(loadItemCards, {});
  const lines = useConcernLines(useRowsOf(query.data));
  return (
    <Sheet title={t('item.attention')} close={close} flush>
      <Loaded query={query}>
        {() =>
          lines.length ? (
            <FirstFew entries={lines}>
              {([key, concerns]) => <ConcernRow key={key} concerns={concerns} close={close} />}
            </FirstFew>
          ) : (
            <Blank icon="checkmark" color="green" message={t('item.noConcerns')} />
          )
        }
      </Loaded>
    </Sheet>
  );
}

/** One line for all that needs attention, naming the most urgent. Nothing while there is nothing. */
export function Attention({ rows }) {
  const styles = useStyles();
  const format = useFormat();
  const lines = useConcernLines(rows);
  if (!lines.length) return null;
  const [, [first]] = lines[0];
  const title = format.t('item.attentionCount', { total: lines.length });
  const detail = format.t('item.named', { name: first.item.name, concern: concernText(first, format) });
  return (
    <Touch label={`${title}, ${detail}`} onPress={() => openOverlay(AttentionSheet)} style={styles.line}>
      <Icon name="alert-circle-outline" size={22} color="orange" />
      <Down gap={0} style={FILL}>
        <Txt variant="label" color="orange">
          {title}
        </Txt>
        <Txt variant="small" lines={2}>
          {detail}
        </Txt>
      </Down>
      <Icon name="chevron-forward" size={14} color="muted" />
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    minHeight: TARGET,
    paddingHorizontal: 14,
    paddingVertical: 4,
    gap: 10,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: wash(colors.orangeFill),
  },
}));
