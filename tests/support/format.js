import { i18n } from '../../src/i18n';
import { createFormat } from '../../src/i18n/format';
import { TODAY, ZONE } from './ledger';

/** The app's formats, as on a British phone. */
export const formatIn = (language = 'en', zone = ZONE, { region = 'GB', clockHours } = {}) =>
  createFormat({
    t: i18n.getFixedT(language),
    language,
    zone,
    today: TODAY,
    clockHours,
    locale: { tag: 'en-GB', region, decimalMark: '.' },
  });
