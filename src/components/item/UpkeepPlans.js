// Upkeep that recurs.
import { StyleSheet } from 'react-native';
import { isRetired } from '../../domain/itemFigures';
import { TEXT_LIMITS } from '../../domain/text';
import { INTERVAL_UNITS, planStanding, planToDraft } from '../../domain/upkeepPlans';
import { announceStep, runAction } from '../../hooks/actions';
import { usePresent } from '../../hooks/items';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { deletePlan, finishPlan, savePlan } from '../../services/upkeepPlans';
import { hideNotice } from '../../store/notice';
import { openOverlay } from '../../store/overlays';
import { useColors } from '../../theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DateField } from '../common/DateField';
import { FormSheet } from '../common/FormSheet';
import { Across, Down, FILL } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Row } from '../common/Row';
import { TextField } from '../common/TextField';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { QuantityField } from './QuantityField';
import { editUpkeep } from './UpkeepSheet';
import { monthsText } from './wording';

function PlanSheet({ item, plan, close }) {
  const { t, decimalMark, today } = useFormat();
  // Hours pass only for what is put in blocks.
  const blank = { itemId: item.id, label: '', every: '', unit: item.usage?.last ? 'hours' : 'months', doneOn: today };
  const form = useForm(plan ? planToDraft(plan, decimalMark) : blank, { kind: 'plan', itemId: item.id, id: plan?.id });
  return (
    <FormSheet
      title={t('item.plan.title')}
      form={form}
      onSave={(draft) => runAction(savePlan, draft, decimalMark)}
      onDelete={plan && (() => runAction(deletePlan, plan.id))}
      close={close}
    >
      <TextField
        label={t('item.plan.what')}
        placeholder={t('item.plan.example')}
        limit={TEXT_LIMITS.name}
        autoFocus={!plan}
        {...form.field('label')}
      />
      <QuantityField
        form={form}
        name="every"
        unitName="unit"
        units={INTERVAL_UNITS}
        label={t('item.plan.every')}
        hint={form.values.unit === 'hours' ? t('item.plan.hoursHint') : null}
      />
      <DateField label={t('item.plan.doneOn')} {...form.field('doneOn')} />
    </FormSheet>
  );
}

/** Edits one of the item's plans, or adds one. */
export const editPlan = (item, plan) => openOverlay(PlanSheet, { item, plan });

/** Marks it done in one tap. The notice offers to add what it cost. */
export function PlanDoneButton({ item, plan, onDone }) {
  const { t } = useFormat();
  function addCost() {
    hideNotice();
    return editUpkeep(item, undefined, plan.label);
  }
  async function finish() {
    announceStep(await runAction(finishPlan, plan.id), { label: t('item.plan.addCost'), onPress: addCost });
    onDone?.();
  }
  const label = t('item.forItem', { action: t('common.done'), name: plan.label });
  return <Button small kind="soft" title={t('common.done')} label={label} onPress={finish} />;
}

function PlanLine({ item, plan }) {
  const format = useFormat();
  const colors = useColors();
  const { t } = format;
  const { isDue, share, dueOn, usedSec } = planStanding(plan, item, usePresent());
  const every = plan.everyMonths
    ? t('item.plan.everyMonths', { length: monthsText(plan.everyMonths, t) })
    : t('item.plan.everyHours', { length: format.duration(plan.everyUseSec) });
  const standing = dueOn
    ? t(isDue ? 'item.plan.dueSince' : 'item.plan.dueOn', { date: format.date(dueOn) })
    : t(isDue ? 'item.plan.dueAfter' : 'item.plan.dueIn', {
        length: format.duration(isDue ? usedSec : plan.everyUseSec - usedSec),
      });
  return (
    <Across gap={12} style={styles.plan}>
      <Touch label={[plan.label, every, standing].join(', ')} onPress={() => editPlan(item, plan)} style={FILL}>
        <Down gap={4}>
          <Txt variant="value">{plan.label}</Txt>
          <Txt variant="small" color={isDue ? 'orange' : 'muted'}>
            {`${every} · ${standing}`}
          </Txt>
          <Meter height={4} share={share} fill={isDue ? colors.orangeFill : colors.greenFill} />
        </Down>
      </Touch>
      <PlanDoneButton item={item} plan={plan} />
    </Across>
  );
}

/** Nothing falls due for a retired item, which keeps its plans for its return or its successor. */
export function UpkeepPlans({ item }) {
  const { t } = useFormat();
  if (isRetired(item)) return null;
  return (
    <Card flush>
      {item.plans.map((plan) => (
        <PlanLine key={plan.id} item={item} plan={plan} />
      ))}
      <Row icon="repeat" title={t('item.plan.add')} onPress={() => editPlan(item)} />
    </Card>
  );
}

const styles = StyleSheet.create({ plan: { paddingHorizontal: 16, paddingVertical: 10 } });
