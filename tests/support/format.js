import { createFormat } from '../../src/i18n/format';
import { TODAY, ZONE } from './ledger';

/** The app's formats, as on a British phone. */
export const formatIn = (language = 'en', zone = ZONE, { region = 'GB', clockHours } = {}) =>
  createFormat({
    language,
    zone,
    today: TODAY,
    clockHours,
    locale: { tag: 'en-GB', region, decimalMark: '.' },
  });
