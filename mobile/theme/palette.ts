import { createContext, useContext } from 'react';

export const lightPalette = {
  page: '#F8F8F5',
  card: '#FFFFFF',
  well: '#F1F1EA',
  rule: '#E8E8E1',
  edge: '#8A8A82',
  ink: '#1C1C1A',
  onInk: '#FFFFFF',
  quiet: '#65655D',
  hero: '#1C1C1A',
  heroRule: '#45453F',
  onHero: '#FFFFFF',
  onHeroQuiet: '#B9B9B0',
  amber: '#D4A017',
  onAmber: '#1C1C1A',
  amberWash: '#FBF1D3',
  red: '#B3261E',
  redWash: '#FBE9E7',
  green: '#1E6B3C',
  greenWash: '#E4F2E8',
  scrim: 'rgba(18, 18, 17, 0.4)',
};

export type Palette = typeof lightPalette;
export type Tone = keyof Palette;

export const darkPalette: Palette = {
  ...lightPalette,
  page: '#121211',
  card: '#1D1D1B',
  well: '#292926',
  rule: '#32322E',
  edge: '#7A7A72',
  ink: '#F1F1EA',
  onInk: '#121211',
  quiet: '#A9A99F',
  hero: '#2B2B27',
  amber: '#E0B03A',
  amberWash: '#3A3014',
  red: '#FF9A90',
  redWash: '#3D1C19',
  green: '#84D6A0',
  greenWash: '#17301F',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Every piece of text reads the palette, so they share one subscription to the system's setting. */
export const PaletteContext = createContext<Palette>(lightPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
