/** The app carries no rules of its own. */
export const packagedRules = (): undefined => undefined;
