/** The drawers of a person's own screens that are open. Each would close, with its typing, on a change of person. */
export const openDrawers = new Set<string>();
