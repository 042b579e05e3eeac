import { createInstance } from 'i18next';
import en from './locales/en';
import zhCN from './locales/zh-CN';

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, 'zh-CN': { translation: zhCN } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Takes a stored choice or the device's language code. Any Chinese gets Simplified, and all else English. */
export function speakLanguage(code) {
  const language = code?.startsWith('zh') ? 'zh-CN' : 'en';
  if (language !== i18n.language) i18n.changeLanguage(language);
}
