export const clipped: object = { overflow: 'hidden' };
