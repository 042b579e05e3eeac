import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { LIGHT } from './palette';

export { DARK, LIGHT, blend, wash } from './palette';

export const GUTTER = 16;
export const TARGET = 44;
export const TAB_BAR_HEIGHT = 58;
export const RADIUS = { small: 12, field: 16, tile: 20, panel: 24, slab: 28, card: 32, capsule: 999 };
export const SHADOW = { card: '0 1px 2px rgba(0,0,0,0.05)', deep: '0 10px 12px rgba(0,0,0,0.1)' };
export const FONT = { regular: 'WorkSans_400Regular', semibold: 'WorkSans_600SemiBold', bold: 'WorkSans_700Bold' };

const type = (fontSize, lineHeight, fontFamily, more) => ({ fontSize, lineHeight, fontFamily, ...more });

export const TYPE = {
  figure: type(28, 34, FONT.bold, { letterSpacing: -0.3 }),
  headline: type(24, 30, FONT.bold),
  title: type(20, 28, FONT.semibold),
  heading: type(18, 24, FONT.semibold),
  value: type(16, 22, FONT.semibold),
  field: type(16, 24, FONT.regular),
  strong: type(14, 20, FONT.semibold),
  body: type(14, 20, FONT.regular),
  label: type(12, 16, FONT.bold, { letterSpacing: 0.6 }),
  small: type(12, 16, FONT.regular),
  meta: type(11, 16, FONT.semibold, { letterSpacing: 0.3 }),
};

export const ColorsContext = createContext(LIGHT);

export const useColors = () => useContext(ColorsContext);

/** Makes a hook that returns the style sheet for the current colours. Each sheet is built once. */
export function themedStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(build(colors)));
    return sheets.get(colors);
  };
}

/** A text style for each colour of the palette. A sheet's style is much cheaper to draw than an inline one. */
export const useInks = themedStyles(({ isDark, ...colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
