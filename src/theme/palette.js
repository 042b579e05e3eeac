// Hues ending in `Fill` are for shapes. The plain ones are for text and outlines, and meet WCAG AA on page and card.
const onSlab = {
  onSlab: '#FFFFFF',
  onSlabMuted: '#B4B5B7',
  slabLine: 'rgba(255,255,255,0.14)',
  slabGreen: '#5BBB78',
  slabRed: '#FF7570',
  slabPlum: '#E2B3CC',
  apricot: '#FFB690',
};

export const LIGHT = {
  ...onSlab,
  isDark: false,
  page: '#F5F5F5',
  card: '#FFFFFF',
  slab: '#1A1A1A',
  strong: '#1A1A1A',
  onStrong: '#FFFFFF',
  text: '#1A1A1A',
  soft: '#3F4343',
  muted: '#5F6363',
  hairline: '#E6E7E7',
  edge: '#D0D2D2',
  outline: '#8A8E8E',
  well: '#EEEEEE',
  scrim: 'rgba(26,26,26,0.45)',
  plum: '#8F4E72',
  onAccent: '#FFFFFF',
  green: '#226B39',
  coral: '#B03434',
  orange: '#9F4510',
  plumFill: '#A05C82',
  greenFill: '#4AA868',
  orangeFill: '#F28B50',
  amberFill: '#E8B830',
};

export const DARK = {
  ...onSlab,
  isDark: true,
  page: '#121316',
  card: '#1C1E22',
  slab: '#2B2E35',
  // The slab is nearly the card's colour here, so what is chosen or primary takes plum.
  strong: '#CE97B4',
  onStrong: '#121316',
  text: '#F0F1F2',
  soft: '#D3D6DA',
  muted: '#A9AEB4',
  hairline: '#2E3035',
  edge: '#41444C',
  outline: '#70757D',
  well: '#2A2D33',
  scrim: 'rgba(0,0,0,0.6)',
  plum: '#CE97B4',
  onAccent: '#121316',
  green: '#5BBB78',
  coral: '#EE8080',
  orange: '#F59A66',
  plumFill: '#B26E92',
  greenFill: '#5BBB78',
  orangeFill: '#F59A66',
  amberFill: '#E8B830',
};

/** A `#RRGGBB` colour thinned to a backing. */
export const wash = (color, opacity = 0.12) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const CHANNELS = [1, 3, 5];

/** A `#RRGGBB` colour moved part of the way to another. */
export function blend(color, towards, share) {
  const channel = (hex, at) => parseInt(hex.slice(at, at + 2), 16);
  return `rgb(${CHANNELS.map((at) => Math.round(channel(color, at) * (1 - share) + channel(towards, at) * share))})`;
}
