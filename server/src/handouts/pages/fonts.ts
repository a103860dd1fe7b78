const RANGES = { latin: 'U+0-FF,U+2000-206F', 'latin-ext': 'U+100-24F,U+1E00-1EFF' };
const FACES = [
  ['Inter', 400, 'normal'],
  ['Inter', 500, 'normal'],
  ['JetBrains Mono', 500, 'normal'],
  ['Instrument Serif', 400, 'italic'],
] as const;

/** The app's typefaces. A browser fetches only the files whose letters a page uses. */
export const FONTS = FACES.flatMap(([family, weight, style]) =>
  Object.entries(RANGES).map(([subset, range]) => {
    const slug = family.toLowerCase().replace(' ', '-');
    const file = `${slug}-${subset}-${weight}-${style}.woff2`;
    return {
      file,
      module: `@fontsource/${slug}/files/${file}`,
      css: `@font-face{font-family:"${family}";font-weight:${weight};font-style:${style};font-display:swap;src:url(/api/fonts/${file});unicode-range:${range}}`,
    };
  }),
);
