import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { idleDays, lifespanProgress } from '../../domain/itemFigures';
import { dateAt } from '../../domain/zones';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../store/ticker';
import { useColors } from '../../theme';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Across, Down, FILL } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Txt } from '../common/Txt';
import { ItemPicture } from './ItemPicture';
import { balanceOf, lifespanFill, percentText, rateText, statusBadge } from './wording';

function standing(item, { lastSec }, idle, sort, format) {
  const { t } = format;
  if (sort === 'purchased' && item.purchasedOn) return t('item.boughtOn', { date: format.date(item.purchasedOn) });
  if (item.retiredOn) return `${t(`item.reasons.${item.retireReason ?? 'none'}`)} · ${format.date(item.retiredOn)}`;
  if (idle) return null;
  return lastSec === null
    ? t('item.neverUsed')
    : t('item.lastUsedOn', { date: format.date(dateAt(lastSec, format.zone)) });
}

/** An item in the list. It shows the figure that the list is sorted by, even one that it otherwise leaves out. */
export const ShelfCard = memo(function ShelfCard({ item, figures, sort }) {
  const format = useFormat();
  const colors = useColors();
  const { t, zone } = format;
  const idle = idleDays(item, figures, { today: useToday(), zone });
  const progress = lifespanProgress(item, figures);
  const badge = statusBadge(item, figures, t);
  const price = item.priceMinor === null ? null : format.money(item.priceMinor, item.currency);
  const rateKey = sort === 'perHour' ? 'perHour' : 'perDay';
  const rate = rateText(figures[`${rateKey}Minor`], item.currency, format);
  const use = [
    figures.usedSec && format.duration(figures.usedSec),
    rate && t(`item.${balanceOf(figures)}.${rateKey}Short`, { amount: rate }),
  ].filter(Boolean);
  const since = standing(item, figures, idle, sort, format);
  const unused = idle && t('item.idle', { count: idle });
  const lived = progress && t('item.lifespanShare', { percent: percentText(progress.share) });
  return (
    <Card
      label={[item.name, badge.title, price, ...use, since, unused, lived].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/item/${item.id}`)}
      style={styles.card}
    >
      <Across>
        <Txt variant="value" lines={2} style={FILL}>
          {item.name}
        </Txt>
        <Badge {...badge} />
      </Across>
      <Across gap={12}>
        <ItemPicture photo={item.photo} />
        <Down gap={2} style={FILL}>
          {price && <Txt variant="title">{price}</Txt>}
          {use.length > 0 && <Txt variant="strong">{use.join(' · ')}</Txt>}
          {since && (
            <Txt variant="small" color="muted">
              {since}
            </Txt>
          )}
          {unused && (
            <Txt variant="meta" color="orange">
              {unused}
            </Txt>
          )}
          {progress && (
            <Across>
              <View style={FILL}>
                <Meter share={progress.share} fill={colors[lifespanFill(item, progress)]} />
              </View>
              <Txt variant="meta" color="muted">
                {percentText(progress.share)}
              </Txt>
            </Across>
          )}
        </Down>
      </Across>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { marginTop: 12, gap: 8 } });
