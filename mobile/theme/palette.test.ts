import { darkPalette, lightPalette, type Tone } from './palette';

function luminance(hex: string): number {
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

const GROUNDS: Tone[] = ['page', 'card', 'well', 'amberWash', 'redWash', 'greenWash'];
const TEXT_ON: [Tone, Tone[]][] = [
  ['ink', GROUNDS],
  ['quiet', GROUNDS],
  ['red', GROUNDS],
  ['green', GROUNDS],
  ['onInk', ['ink']],
  ['onAmber', ['amber', 'onHero']],
  ['onHero', ['hero']],
  ['onHeroQuiet', ['hero']],
];

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('all %s text has a contrast of 4.5', (_, palette) => {
  const faint = TEXT_ON.flatMap(([text, grounds]) =>
    grounds
      .filter((ground) => {
        const pair = [luminance(palette[text]) + 0.05, luminance(palette[ground]) + 0.05];
        return Math.max(...pair) / Math.min(...pair) < 4.5;
      })
      .map((ground) => `${text} on ${ground}`),
  );
  expect(faint).toEqual([]);
});
