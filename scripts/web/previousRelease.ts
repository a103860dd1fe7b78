export const PREVIOUS_RELEASE = {
  cacheName: 'previous-release',
  /** Those with a hash of their contents in their name. */
  files: /[.-][0-9a-f]{32}(@\dx)?\.\w+$/,
};
