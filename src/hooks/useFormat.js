import { useTranslation } from 'react-i18next';
import { i18n } from '../i18n';
import { createFormat } from '../i18n/format';
import { deviceLocale } from '../platform/locale';
import { useTicker, useZone } from '../store/ticker';

let latest;

function formatFor(language, zone) {
  if (latest?.language !== language || latest.zone !== zone) {
    latest = createFormat({ t: i18n.getFixedT(language), language, zone, locale: deviceLocale() });
  }
  return latest;
}

/** For code outside components. */
export const currentFormat = () => formatFor(i18n.language, useTicker.getState().zone);

/** `t` and the formats of `src/i18n/format.js`, in the current language and zone. */
export function useFormat() {
  return formatFor(useTranslation().i18n.language, useZone());
}
