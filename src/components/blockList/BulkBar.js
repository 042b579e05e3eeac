import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { hideNotice, showNotice } from '../../store/notice';
import { RADIUS, TARGET } from '../../theme';
import { useBackKey } from '../common/backKey';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Across, FILL } from '../common/Layout';
import { Footer } from '../common/Screen';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { BULK_ACTIONS } from './bulkActions';

/** Stands under a list while its blocks are being ticked. `total` is their number, once that is known. */
export function BulkBar({ ticks: { selection, actions }, total }) {
  const format = useFormat();
  const { t } = format;
  useBackKey(actions.end);
  // The last change's Undo would lie on the buttons.
  useEffect(() => void hideNotice(), []);
  const count = selection.isAll ? (total ?? 0) - selection.ids.length : selection.ids.length;
  const isWhole = count === total;

  async function run(act) {
    const step = await act(selection, count, format);
    if (!step) return;
    if (!step.stepId) showNotice(t('bulk.unchanged'));
    actions.end();
  }
  return (
    <Footer style={styles.bar}>
      <Across gap={0}>
        <IconButton icon="close" label={t('bulk.end')} onPress={actions.end} />
        <Txt variant="value" aria-live="polite" style={FILL}>
          {t('bulk.selected', { count })}
        </Txt>
        <Button
          small
          kind="link"
          title={t(isWhole ? 'bulk.none' : 'bulk.all')}
          disabled={total === undefined}
          onPress={() => actions.begin(!isWhole)}
        />
      </Across>
      <Across gap={0}>
        {Object.entries(BULK_ACTIONS).map(([name, { icon, color = 'plum', act }]) => (
          <Touch
            key={name}
            label={t(`bulk.labels.${name}`)}
            disabled={count < 1}
            onPress={() => run(act)}
            style={styles.action}
          >
            <Icon name={icon} size={22} color={color} />
            <Txt variant="meta" color={color}>
              {t(`bulk.titles.${name}`)}
            </Txt>
          </Touch>
        ))}
      </Across>
    </Footer>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 8, paddingVertical: 4, gap: 0 },
  action: {
    flex: 1,
    minHeight: TARGET + 8,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
