// Draws the app's icons: a chequered flag whose squares make an arrow. Run: node mobile/assets/drawIcons.mjs
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const INK = '#1C1C1A';
const PAPER = '#F8F8F5';
const AMBER = '#D4A017';
const WHITE = '#FFFFFF';

/** Column and row of each square, around the centre. The last is the arrow's tip. */
const SQUARES = [
  [-1, -2],
  [-1, 0],
  [-1, 2],
  [0, -1],
  [0, 1],
  [1, 0],
];
const CELL = { width: 1.5, height: 1 };

function mark({ scale, ground, rounded = false, squares = PAPER, tip = AMBER }) {
  const cells = SQUARES.map(([column, row], index) => {
    const x = (column - 0.35) * CELL.width;
    const y = (row - 0.5) * CELL.height;
    const fill = index === SQUARES.length - 1 ? tip : squares;
    return `<rect x="${x}" y="${y}" width="${CELL.width}" height="${CELL.height}" rx="0.1" fill="${fill}"/>`;
  });
  const back = ground ? `<rect width="100" height="100" rx="${rounded ? 22 : 0}" fill="${ground}"/>` : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${back}
    <g transform="translate(50 50) scale(${scale}) skewX(-10)">${cells.join('')}</g></svg>`;
}

const PICTURES = {
  icon: [1024, { scale: 10.5, ground: INK }],
  'adaptive-icon': [1024, { scale: 7.4 }],
  'monochrome-icon': [1024, { scale: 7.4, squares: WHITE, tip: WHITE }],
  'notification-icon': [96, { scale: 16, squares: WHITE, tip: WHITE }],
  favicon: [96, { scale: 13, ground: INK, rounded: true }],
  splash: [512, { scale: 11, squares: INK }],
  'splash-dark': [512, { scale: 11 }],
  '../public/icons/icon-192': [192, { scale: 10.5, ground: INK, rounded: true }],
  '../public/icons/icon-512': [512, { scale: 10.5, ground: INK, rounded: true }],
  '../public/icons/maskable-512': [512, { scale: 9, ground: INK }],
  '../public/icons/apple-touch-icon': [180, { scale: 10.5, ground: INK }],
  '../public/icons/badge': [96, { scale: 16, squares: WHITE, tip: WHITE }],
};

for (const [name, [size, look]] of Object.entries(PICTURES)) {
  const picture = sharp(Buffer.from(mark(look))).resize(size, size);
  // The App Store refuses an icon with an alpha channel.
  if (name === 'icon') picture.removeAlpha();
  await picture.png().toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}
