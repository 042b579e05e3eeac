// metro.config.js gives the app these in place of React Native for Web's View and Text. Each of those sets up a dozen
// hooks and looks for a hundred props, and most of the app's only have a style. One that gains its first other prop is
// mounted anew.
import StyleSheet from 'react-native-web/dist/exports/StyleSheet';

export function hasAny(props) {
  for (const key in props) return true;
  return false;
}

export function plainProps(styles) {
  const [className, style] = StyleSheet(styles);
  return { className, style };
}

const box = { position: 'relative', boxSizing: 'border-box', border: '0 solid black' };

// A `$raw` style is one class, which every other style overrides.
export const BASE = StyleSheet.create({
  view$raw: {
    ...box,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
    zIndex: 0,
  },
  text$raw: {
    ...box,
    display: 'inline',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
});
