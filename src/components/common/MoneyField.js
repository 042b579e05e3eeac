import { useRef } from 'react';
import { COMMON_CURRENCIES, OFFERED_CURRENCIES, likeliestCurrencies } from '../../domain/currencies';
import { amountToText, parseAmount, spellAmount } from '../../domain/money';
import { refusalOf } from '../../domain/refusal';
import { useFormat } from '../../hooks/useFormat';
import { i18n } from '../../i18n';
import CURRENCY_NAMES from '../../i18n/currencyNames.json';
import { useOwner } from '../../store/session';
import { RADIUS, themedStyles } from '../../theme';
import { Chip } from './Chip';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Across, Down, FILL } from './Layout';
import { pickOption } from './OptionSheet';
import { TextBox } from './TextField';
import { Touch } from './Touch';
import { Txt } from './Txt';

// Digits with at most two decimals read the same to everybody.
const OBVIOUS = /^\s*\d*([.,]\d{0,2})?\s*$/;

/** Resolves to an ISO code, or undefined. `usual` currencies come first. */
export function pickCurrency(value, usual = []) {
  const codes = [...new Set([value, ...usual, ...COMMON_CURRENCIES, ...OFFERED_CURRENCIES])];
  const options = codes.map((code) => ({ value: code, title: code, detail: CURRENCY_NAMES[i18n.language][code] }));
  return pickOption({ title: i18n.t('fields.currency'), options, value });
}

/** The ways out that a refusal of `parseAmount` offers, a tap each. */
function Ways({ offer: { currencies = [], readings = [] }, currency, onChange, onCurrencyChange }) {
  const { t, decimalMark } = useFormat();
  const profile = useOwner();
  const codes = onCurrencyChange ? likeliestCurrencies(currencies, profile.currency) : [];
  if (!codes.length && !readings.length) return null;
  return (
    <Across wrap>
      {codes.map((code) => (
        <Chip
          key={code}
          title={t('fields.changeCurrency', { currency: code })}
          onPress={() => onCurrencyChange(code)}
        />
      ))}
      {readings.map(({ amountMinor, text }) => (
        <Chip key={text} title={spellAmount(amountMinor, { currency, decimalMark })} onPress={() => onChange(text)} />
      ))}
    </Across>
  );
}

/**
 * `value` is the text as typed, for `parseAmount`. Without `onCurrencyChange` the currency is fixed.
 * While typing it says how the text is read, or asks; other faults wait for Save, since half an amount is often one.
 */
export function MoneyField({ label, error, hint, value, onChange, currency, onCurrencyChange, ...input }) {
  const styles = useStyles();
  const format = useFormat();
  const { t, decimalMark } = format;
  const profile = useOwner();
  const box = useRef(null);
  const name = label ?? t('fields.amount');
  const code = <Txt variant="strong">{currency}</Txt>;
  const parse = () => parseAmount(value, { currency, decimalMark });
  const refusal = refusalOf(parse);
  const question = refusal?.offer && format.error(refusal);
  const reading =
    !refusal && !OBVIOUS.test(value) && t('fields.readAs', { value: spellAmount(parse(), { currency, decimalMark }) });

  async function changeCurrency() {
    const picked = await pickCurrency(currency, [profile.currency]);
    if (picked) onCurrencyChange(picked);
  }
  function addPlus() {
    onChange(value.replace(/[\s+]*$/, '+'));
    box.current.focus();
  }

  return (
    <Down>
      <Field error={error} hint={question || hint}>
        {/* The reading is above the box, where no keyboard covers it. */}
        <Across>
          <Txt variant="label">{name}</Txt>
          <Txt variant="label" color="plum" aria-live="polite" style={styles.reading}>
            {reading || ''}
          </Txt>
        </Across>
        <Across gap={4}>
          {onCurrencyChange ? (
            <Touch label={t('fields.currencyOf', { currency })} onPress={changeCurrency} style={styles.currency}>
              {code}
            </Touch>
          ) : (
            <Across style={styles.currency}>{code}</Across>
          )}
          <TextBox
            ref={box}
            label={name}
            inputMode="decimal"
            placeholder={amountToText(0, { currency, decimalMark })}
            value={value}
            onChange={onChange}
            isInvalid={Boolean(error)}
            style={FILL}
            {...input}
          />
          {/* The decimal keypad of iOS has no plus key. */}
          <IconButton
            icon="add"
            color="plum"
            label={t('fields.addAmount')}
            disabled={!value.trim()}
            onPress={addPlus}
          />
        </Across>
      </Field>
      {question ? (
        <Ways offer={refusal.offer} currency={currency} onChange={onChange} onCurrencyChange={onCurrencyChange} />
      ) : null}
    </Down>
  );
}

const useStyles = themedStyles((colors) => ({
  reading: { flex: 1, textAlign: 'right' },
  currency: {
    minWidth: 60,
    minHeight: 52,
    marginRight: 8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
