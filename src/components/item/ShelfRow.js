import { memo } from 'react';
import { View } from 'react-native';
import { RATES, isRetired, leadingRateOf, lifespanProgress } from '../../domain/itemFigures';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS, themedStyles, useColors } from '../../theme';
import { IconButton } from '../common/IconButton';
import { FILL } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { ItemPicture } from './ItemPicture';
import { openItem } from './itemRoutes';
import { countUse, countUseTitle } from './Tallies';
import { lastUseOf, lifespanFill, percentText, ratePhrase, statusBadge } from './wording';

function standingText(item, figures, format) {
  const { t, today } = format;
  if (item.retiredOn) {
    const reason = item.retireReason === 'other' ? null : item.retireReason;
    return `${t(reason ? `item.reasons.${reason}` : 'item.status.retired')} · ${format.date(item.retiredOn)}`;
  }
  if (figures.isInUse) return t('item.inUse');
  const date = lastUseOf(figures, format.zone);
  if (!date) return t('item.neverUsed');
  if (date === today) return t('item.usedToday');
  return t('item.lastUsedOn', { date: format.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium') });
}

/** What stands under the name: the figure that the list is sorted by, or else how things stand. */
function detailText(item, figures, sort, format) {
  if (sort === 'purchased' && item.purchasedOn)
    return format.t('item.boughtOn', { date: format.date(item.purchasedOn) });
  if ((sort === 'hours' || sort === 'perHour') && figures.usedSec) return format.duration(figures.usedSec);
  if (sort === 'perUse' && figures.uses) return format.t('item.useCount', { count: figures.uses });
  return standingText(item, figures, format);
}

/** An item in the list, whose rows make one card. One whose uses are counted by hand has the button for that. */
export const ShelfRow = memo(function ShelfRow({ item, figures, sort, isFirst, isLast }) {
  const styles = useStyles();
  const format = useFormat();
  const colors = useColors();
  const { t } = format;
  const progress = lifespanProgress(item, figures);
  const price = item.priceMinor === null ? null : format.money(item.priceMinor, item.currency);
  const rate = ratePhrase({ item, figures }, RATES.includes(sort) ? sort : leadingRateOf(item, figures), format);
  const detail = detailText(item, figures, sort, format);
  const lived = progress && t('item.lifespanShare', { percent: percentText(progress.share) });
  const spoken = new Set([item.name, statusBadge(item, figures, t).title, price, rate, detail, lived]);
  const isTallied = item.talliedUses > 0 && !isRetired(item);
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Touch
        label={[...spoken].filter(Boolean).join(', ')}
        onPress={() => openItem(item.id)}
        style={[styles.main, isTallied && styles.besideButton]}
      >
        <ItemPicture photo={item.photo} kind={item.kind} />
        <View style={FILL}>
          <View style={styles.line}>
            <Txt variant="value" color={isRetired(item) ? 'muted' : 'text'} lines={2} style={FILL}>
              {item.name}
            </Txt>
            {price && <Txt variant="strong">{price}</Txt>}
          </View>
          <View style={[styles.line, styles.wrapping]}>
            <Txt variant="small" color={figures.isInUse ? 'plum' : 'muted'}>
              {detail}
            </Txt>
            {rate && (
              <Txt variant="small" color="muted">
                {rate}
              </Txt>
            )}
          </View>
          {progress && (
            <View style={styles.line}>
              <View style={FILL}>
                <Meter height={4} share={progress.share} fill={colors[lifespanFill(item, progress)]} />
              </View>
              <Txt variant="small" color="muted">
                {lived}
              </Txt>
            </View>
          )}
        </View>
      </Touch>
      {isTallied && (
        <IconButton
          icon={lastUseOf(figures, format.zone) === format.today ? 'checkmark-circle' : 'checkmark-circle-outline'}
          size={26}
          color="plum"
          label={t('item.forItem', { action: countUseTitle(figures, format), name: item.name })}
          onPress={() => countUse({ itemId: item.id })}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.tile, borderTopRightRadius: RADIUS.tile },
  last: { borderBottomLeftRadius: RADIUS.tile, borderBottomRightRadius: RADIUS.tile },
  main: {
    flex: 1,
    minHeight: 62,
    paddingVertical: 5,
    paddingLeft: 10,
    paddingRight: 14,
    gap: 12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  besideButton: { paddingRight: 0 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
}));
