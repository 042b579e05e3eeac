import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { TEXT_LIMITS } from '../../domain/text';
import { useAddendum } from '../../hooks/addendum';
import { useFormat } from '../../hooks/useFormat';
import { holdDay, releaseDay } from '../../store/selectedDay';
import { useToday } from '../../store/ticker';
import { useBrowserExits } from '../common/browserExits';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { GrowingBox } from '../common/GrowingBox';

/** While it is written in, midnight does not turn the page. The page then stays until the keeper leaves it. */
export function Addendum({ page }) {
  const { t } = useFormat();
  const today = useToday();
  const { value, isUnsaved, refusal, error, onChange, save } = useAddendum(page);
  useBrowserExits(isUnsaved);
  useFocusEffect(useCallback(() => releaseDay, []));
  const label = t('diary.addendum.label');
  return (
    <>
      <Field label={label} hint={t('diary.addendum.hint')} error={refusal ?? error}>
        <GrowingBox
          label={label}
          placeholder={t('diary.addendum.placeholder')}
          value={value}
          isInvalid={Boolean(refusal ?? error)}
          // So that the refusal under it, and the rest of the page, are within reach.
          scrolls={value.length > TEXT_LIMITS.addendum}
          onFocus={() => holdDay(page.date)}
          onChange={(text) => {
            holdDay(page.date);
            onChange(text);
          }}
          onBlur={() => {
            if (page.date === today) releaseDay();
            save();
          }}
        />
      </Field>
      {error && !refusal && <Button small kind="soft" title={t('common.retry')} onPress={save} />}
    </>
  );
}
