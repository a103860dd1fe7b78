export { darkPalette, lightPalette, PaletteContext, usePalette, type Palette, type Tone } from './palette';
export { sharedStyle } from './sharedStyle';
export { atTextScale, useTextScale } from './textScale';
export { typefaces } from './typefaces';
export { typeScale, type TextVariant } from './typeScale';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 22, xl: 32 } as const;

export const radius = { tile: 12, control: 14, card: 16, hero: 18, round: 999 } as const;

export const measure = {
  /** The least side of anything that can be tapped. */
  touch: 44,
  /** The centred column that crew screens keep on a wide window. */
  column: 640,
  /** The window width from which the Office spreads into a desk. */
  wide: 900,
  desk: 1600,
  sidePanel: 560,
} as const;

/** Text that stays on screen grows no further than this, so that it leaves room for what scrolls. */
export const PINNED_TEXT_SCALE = 1.3;
