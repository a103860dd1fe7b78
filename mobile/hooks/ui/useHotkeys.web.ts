import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

function isMeantForControl({ key, target }: KeyboardEvent, modified: boolean): boolean {
  if (!(target instanceof HTMLElement)) return false;
  if (target.matches('input, textarea')) return !(modified && key === 'Enter');
  return key === 'Enter' && !modified && target.matches('button, a, [role=checkbox], [role=radio]');
}

/** Shortcuts for the screen while no drawer covers it, or for the one drawer that is open. */
export function useHotkeys(keys: Record<string, () => void>, where: 'screen' | 'dialog' = 'screen'): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return undefined;
    const onKey = (event: KeyboardEvent): void => {
      const modified = event.ctrlKey || event.metaKey;
      const act = keys[`${modified ? 'mod+' : ''}${event.key}`];
      const dialogs = document.querySelectorAll('[aria-modal]').length;
      if (
        !act ||
        event.altKey ||
        dialogs !== Number(where === 'dialog') ||
        isMeantForControl(event, modified)
      )
        return;
      event.preventDefault();
      event.stopPropagation();
      // Enter belongs to whichever control has focus, so moving the cursor takes focus off it.
      if (where === 'screen' && event.target instanceof HTMLElement) event.target.blur();
      act();
    };
    // Text fields stop their key events from bubbling, so listen on the way down.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [keys, where, focused]);
}
