import { TIME_FIELDS } from '../../domain/blockDraft';
import { endAfterStartPick, endRange, startRange, suggestedEnd } from '../../domain/blockTimes';
import { boundariesOf, leftBehind } from '../../domain/edits/neighbours';
import { isLive } from '../../domain/spans';
import { useFormat } from '../../hooks/useFormat';
import { useCoarseNow, useTicker } from '../../store/ticker';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Field } from '../common/Field';
import { useFormSave } from '../common/FormBody';
import { formPart } from '../common/formPart';
import { InstantField } from '../common/InstantField';
import { Across, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';

/** The draft's start and end, and the boundary move that an overlap or a new gap calls for. Only the last block can be left running. */
export const TimesCard = formPart(TIME_FIELDS, function TimesCard({ form, block, previous, next }) {
  const format = useFormat();
  const { t, zone } = format;
  const save = useFormSave();
  const nowSec = useCoarseNow();
  const { values: draft, errors } = form;
  const refusal = errors.startSec ?? errors.endSec;
  const followers = draft.unreadTimes.length ? [] : leftBehind(block, draft, { previous, next });
  const boundaries = refusal ? (refusal.offer?.boundaries ?? []) : boundariesOf(followers);

  function setTimes(times) {
    form.set({ ...times, unreadTimes: draft.unreadTimes.filter((field) => !(field in times)) });
    // Either time can mend what was wrong with the other.
    form.clear('startSec', 'endSec');
  }
  function pickStart(startSec) {
    const endSec = endAfterStartPick(draft, startSec, { zone, storedEndSec: block.endSec });
    setTimes(endSec === draft.endSec ? { startSec } : { startSec, endSec });
  }
  const instant = (field, onPick) => ({
    withDate: true,
    value: draft.unreadTimes.includes(field) ? null : draft[field],
    onChange: (sec) => (sec === null ? form.set({ unreadTimes: [...draft.unreadTimes, field] }) : onPick(sec)),
    edges: [block[field]],
    error: errors[field],
  });

  return (
    <Card>
      <InstantField
        label={t('block.start')}
        range={startRange(draft, nowSec)}
        hint={isLive(draft) && draft.startSec > nowSec ? t('block.aheadOfClock') : null}
        {...instant('startSec', pickStart)}
      />
      {isLive(draft) ? (
        <Field error={errors.endSec}>
          <Across>
            <Txt variant="value" color="green" style={FILL}>
              {t('block.running')}
            </Txt>
            <Button
              small
              kind="soft"
              title={t('block.setEnd')}
              onPress={() => setTimes({ endSec: block.endSec ?? suggestedEnd(draft, useTicker.getState().nowSec) })}
            />
          </Across>
        </Field>
      ) : (
        <InstantField
          label={t('block.end')}
          range={endRange(draft)}
          {...instant('endSec', (endSec) => setTimes({ endSec }))}
        />
      )}
      {boundaries.length > 0 && (
        <Button
          kind="soft"
          icon="swap-vertical"
          title={t('block.moveBoundary', { count: boundaries.length, times: format.list(boundaries.map(format.time)) })}
          onPress={() => save({ movesBoundaries: true })}
        />
      )}
      {!next && !isLive(draft) && (
        <Button
          small
          kind="link"
          icon="play-outline"
          title={t('block.keepRunning')}
          onPress={() => setTimes({ endSec: null })}
        />
      )}
    </Card>
  );
});
