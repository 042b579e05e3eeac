import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

/** Makes what the system draws (pickers, keyboard, the window behind the app) follow the chosen `theme`. */
export function useSystemLook(colors, theme) {
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
}
