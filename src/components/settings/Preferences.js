import { router } from 'expo-router';
import { listDates } from '../../domain/dates';
import { useCategories } from '../../hooks/categories';
import { savePreferences } from '../../hooks/session';
import { useFormat } from '../../hooks/useFormat';
import { useOwner } from '../../store/session';
import { pickCurrency } from '../common/MoneyField';
import { pickOption } from '../common/OptionSheet';
import { Row } from '../common/Row';
import { openHistory } from '../history/stepActions';
import { RowGroup } from './RowGroup';

const SUNDAY_TO_SATURDAY = listDates('2023-01-01', '2023-01-07');
// Each in its own words, so that it can be found from the other.
const LANGUAGES = [
  { value: 'en', title: 'English' },
  { value: 'zh-CN', title: '简体中文' },
];
const THEMES = ['system', 'light', 'dark'];

/** One `field` of the profile, chosen from `options` or by `pick(value)`. */
function PreferenceRow({ field, icon, options = [], pick }) {
  const title = useFormat().t(`settings.${field}`);
  const value = useOwner()[field];
  async function change() {
    const picked = await (pick ? pick(value) : pickOption({ title, options, value }));
    if (picked !== undefined) await savePreferences({ [field]: picked });
  }
  const shown = options.find((option) => option.value === value)?.title ?? value;
  return <Row icon={icon} title={title} value={shown} onPress={change} />;
}

export function Preferences() {
  const { t, date, number } = useFormat();
  const { active } = useCategories();
  return (
    <>
      <RowGroup title={t('tabs.ledger')} hint={t('settings.currencyHint')}>
        <Row
          icon="color-palette-outline"
          title={t('kinds.category')}
          value={number(active.length)}
          onPress={() => router.navigate('/settings/categories')}
        />
        <Row icon="arrow-undo-outline" title={t('history.title')} onPress={openHistory} />
        <PreferenceRow
          field="weekStart"
          icon="calendar-outline"
          options={SUNDAY_TO_SATURDAY.map((day, value) => ({ value, title: date(day, 'weekdayName') }))}
        />
        <PreferenceRow field="currency" icon="cash-outline" pick={pickCurrency} />
      </RowGroup>
      <RowGroup title={t('settings.appearance')}>
        <PreferenceRow
          field="language"
          icon="language-outline"
          options={[{ value: 'system', title: t('settings.choices.system') }, ...LANGUAGES]}
        />
        <PreferenceRow
          field="clockHours"
          icon="time-outline"
          options={[24, 12].map((hours) => ({ value: hours, title: t('settings.clockOf', { hours }) }))}
        />
        <PreferenceRow
          field="theme"
          icon="contrast-outline"
          options={THEMES.map((value) => ({ value, title: t(`settings.choices.${value}`) }))}
        />
      </RowGroup>
    </>
  );
}
