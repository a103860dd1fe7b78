/** A browser scrolls a box with hidden overflow to show what has focus, and then leaves it so. */
export const clipped: object = { overflow: 'clip' };
