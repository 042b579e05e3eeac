import { useEffect } from 'react';
import { useFormat } from '../../hooks/useFormat';

/** Makes the page around the app, and the browser's own controls, follow the chosen colours and language. */
export function useSystemLook(colors) {
  const { t, language } = useFormat();
  useEffect(() => {
    document.documentElement.style.colorScheme = colors.isDark ? 'dark' : 'light';
    document.body.style.background = colors.page;
    for (const meta of document.querySelectorAll('meta[name="theme-color"]')) meta.content = colors.page;
  }, [colors]);
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = t('appName');
  }, [t, language]);
}
