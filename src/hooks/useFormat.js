import { useSyncExternalStore } from 'react';
import { i18n } from '../i18n';
import { createFormat } from '../i18n/format';
import { deviceLocale } from '../platform/locale';
import { useSession } from '../store/session';
import { useTicker } from '../store/ticker';

let latest;
const listeners = new Set();

/** For code outside components. */
export function currentFormat() {
  const { language } = i18n;
  const { zone, today } = useTicker.getState();
  const clockHours = useSession.getState().profile?.clockHours ?? 24;
  if (
    latest?.language !== language ||
    latest.zone !== zone ||
    latest.today !== today ||
    latest.clockHours !== clockHours
  ) {
    latest = createFormat({ language, zone, today, clockHours, locale: deviceLocale() });
  }
  return latest;
}

// Nearly every component reads the format, so they share these subscriptions and stay out of the ticking.
const announce = () => listeners.forEach((listener) => listener());
i18n.on('languageChanged', announce);
useTicker.subscribe((ticker, before) => (ticker.zone !== before.zone || ticker.today !== before.today) && announce());
useSession.subscribe((session, before) => session.profile?.clockHours !== before.profile?.clockHours && announce());

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** `t` and the formats of `src/i18n/format.js`, in the current language, zone and clock. */
export const useFormat = () => useSyncExternalStore(subscribe, currentFormat);
