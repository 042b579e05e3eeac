import { ISO_CURRENCIES, amountToText } from '../../domain/money';
import { useFormat } from '../../hooks/useFormat';
import { i18n } from '../../i18n';
import { useOwner } from '../../store/session';
import { RADIUS, themedStyles } from '../../theme';
import { Field } from './Field';
import { Across, FILL } from './Layout';
import { pickOption } from './OptionSheet';
import { TextBox } from './TextField';
import { Touch } from './Touch';
import { Txt } from './Txt';

const COMMON_CURRENCIES = ['USD', 'EUR', 'CNY', 'GBP', 'JPY'];

/** Resolves to an ISO code, or undefined. `usual` currencies come first. */
export function pickCurrency(value, usual = []) {
  const first = [...new Set([value, ...usual, ...COMMON_CURRENCIES])];
  const rank = ({ code }) => (first.includes(code) ? first.indexOf(code) : first.length);
  const options = [...ISO_CURRENCIES]
    .sort((a, b) => rank(a) - rank(b))
    .map(({ code, name }) => ({ value: code, title: code, detail: name }));
  return pickOption({ title: i18n.t('fields.currency'), options, value });
}

/** `value` is the text as typed, for `parseAmount`. Without `onCurrencyChange` the currency is fixed. */
export function MoneyField({ label, error, hint, currency, onCurrencyChange, ...input }) {
  const styles = useStyles();
  const { t, decimalMark } = useFormat();
  const profile = useOwner();
  const name = label ?? t('fields.amount');
  const code = <Txt variant="strong">{currency}</Txt>;
  async function changeCurrency() {
    const picked = await pickCurrency(currency, [profile.currency]);
    if (picked) onCurrencyChange(picked);
  }
  return (
    <Field label={name} error={error} hint={hint}>
      <Across gap={12}>
        {onCurrencyChange ? (
          <Touch label={t('fields.currencyOf', { currency })} onPress={changeCurrency} style={styles.currency}>
            {code}
          </Touch>
        ) : (
          <Across style={styles.currency}>{code}</Across>
        )}
        <TextBox
          label={name}
          inputMode="decimal"
          placeholder={amountToText(0, { currency, decimalMark })}
          isInvalid={Boolean(error)}
          style={FILL}
          {...input}
        />
      </Across>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  currency: {
    minWidth: 60,
    minHeight: 52,
    paddingHorizontal: 8,
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
