import sharp from 'sharp';

/** A slip of paper on a desk, with a heading and lines of print. */
export function slipPhoto(heading: string, lines: string[]): Promise<Buffer> {
  const print = lines.map((line, row) => `<text x="110" y="${260 + row * 64}" font-size="32">${line}</text>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="900" font-family="monospace">
    <rect width="720" height="900" fill="#6b6257"/><rect x="70" y="60" width="580" height="780" fill="#fbfaf5"/>
    <text x="110" y="160" font-size="42" font-weight="bold">${heading}</text>${print.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 60 }).toBuffer();
}
