/** The settings of a ScreenFrame whose content is a table that scrolls by itself. */
export const DESK_FRAME = { width: 'desk', scroll: false, padded: false } as const;
