/** Keys by their `KeyboardEvent.key`, with "mod+" in front for Ctrl or Command. */
export type Hotkeys = Record<string, () => void>;

/** Phones have no shortcuts. */
export function useHotkeys(_keys: Hotkeys, _where: 'screen' | 'dialog' = 'screen'): void {}
