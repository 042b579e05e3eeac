// A budget's `limitValue` is in minutes or in minor units of its currency. A draft holds it as the text typed.
import { MINUTE_SEC } from './dates';
import { amountToText, parseAmount } from './money';
import { parseHours, parseQuantity } from './numbers';
import { Refusal, parseFields } from './refusal';
import { secondsWithin } from './spans';
import { parseName } from './text';

export const BUDGET_KINDS = ['money', 'time'];
export const BUDGET_SCOPES = ['all', 'category', 'tag'];

/** How many finished periods a budget shows. */
export const PAST_PERIODS = { day: 7, week: 5, month: 6, quarter: 4, year: 2 };

const NEAR_PERCENT = 80;
const HOUR_MINUTES = 60;
const MOST_DAYS = { day: 1, week: 7, month: 31, quarter: 92, year: 366 };

const NEW_BUDGET = {
  name: '',
  kind: 'money',
  scopeType: 'all',
  scopeId: null,
  period: 'month',
  limitValue: null,
  isAtLeast: false,
};

export function budgetToDraft(budget, { usualCurrency, decimalMark }) {
  const { id, name, kind, scopeType, scopeId, period, limitValue, isAtLeast } = budget ?? NEW_BUDGET;
  const currency = budget?.currency ?? usualCurrency;
  const minutes = kind === 'time' ? limitValue : 0;
  return {
    id,
    name,
    kind,
    scopeType,
    scopeId,
    period,
    isAtLeast,
    currency,
    amount: amountToText(kind === 'money' ? limitValue : null, { currency, decimalMark }),
    hours: String(Math.floor(minutes / HOUR_MINUTES) || ''),
    minutes: String(minutes % HOUR_MINUTES || ''),
  };
}

function parseTimeLimit(draft, decimalMark) {
  const fromHours = Math.round(parseHours(draft.hours, decimalMark) * HOUR_MINUTES);
  if (Number.isNaN(fromHours)) throw new Refusal('budget.errors.hoursInvalid');
  const minutes = parseQuantity(draft.minutes.replace(/(m|mins?|minutes?|分钟?)\s*$/i, ''), decimalMark) ?? 0;
  if (!Number.isInteger(minutes)) throw new Refusal('budget.errors.minutesInvalid');
  const hours = MOST_DAYS[draft.period] * 24;
  if (fromHours + minutes > hours * HOUR_MINUTES) throw new Refusal('budget.errors.limitTooLong', { hours });
  return fromHours + minutes;
}

/** The columns that a draft describes. `hasScope` is whether its category or tag exists. */
export function parseBudget(draft, { decimalMark, hasScope }) {
  const { kind, scopeType, period } = draft;
  const currency = kind === 'money' ? draft.currency : null;
  const { limit, ...fields } = parseFields({
    name: () => parseName(draft.name),
    limit: () => {
      const value = currency
        ? parseAmount(draft.amount, { currency, decimalMark })
        : parseTimeLimit(draft, decimalMark);
      if (!value) throw new Refusal(draft.isAtLeast ? 'budget.errors.goalZero' : 'budget.errors.limitZero');
      return value;
    },
    scopeId: () => {
      if (scopeType === 'all') return null;
      if (!hasScope) throw new Refusal(`budget.errors.scopeRequired.${scopeType}`);
      return draft.scopeId;
    },
  });
  return { ...fields, kind, scopeType, period, currency, limitValue: limit, isAtLeast: Boolean(draft.isAtLeast) };
}

function timeUsed({ span, time: { endedSec, liveStartSec } }, nowSec) {
  return endedSec + (liveStartSec === null ? 0 : secondsWithin({ startSec: liveStartSec, endSec: null }, span, nowSec));
}

function stateOf(used, limit, isAtLeast) {
  if (isAtLeast) return used < limit ? 'short' : 'met';
  if (used >= limit) return used > limit ? 'over' : 'reached';
  return used * 100 >= limit * NEAR_PERCENT ? 'near' : 'normal';
}

/**
 * `used` and `limit` in seconds or minor units, and the `state` that their exact ratio gives. `percent` is rounded
 * down, so that 80% never shows before the warning does. `leftOut` is what was spent in other currencies.
 */
export function budgetProgress(budget, nowSec) {
  const { kind, limitValue, isAtLeast, currency, spending = [] } = budget;
  const limit = kind === 'time' ? limitValue * MINUTE_SEC : limitValue;
  const own = spending.find((total) => total.currency === currency);
  const used = kind === 'time' ? timeUsed(budget, nowSec) : (own?.amountMinor ?? 0);
  return {
    used,
    limit,
    percent: Math.floor((used * 100) / limit),
    state: stateOf(used, limit, isAtLeast),
    isMet: isAtLeast ? used >= limit : used <= limit,
    leftOut: spending.filter((total) => total !== own && total.amountMinor),
  };
}
