/** A phone's build embeds its fonts. */
export function loadTypefaces(): void {}
