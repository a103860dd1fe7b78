import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { DialogLayerProps } from './DialogLayer.types';

const LAYER: CSSProperties = { position: 'fixed', inset: 0, zIndex: 1, display: 'flex', outline: 'none' };

function tabStops(dialog: HTMLElement): HTMLElement[] {
  const candidates = dialog.querySelectorAll<HTMLElement>(
    ':is(a, button, input, textarea, [tabindex]):not(:disabled)',
  );
  return [...candidates].filter(({ tabIndex, offsetParent }) => tabIndex >= 0 && offsetParent);
}

/** Sends Tab from a dialog's last control to its first, and back. */
function wrapTab(event: KeyboardEvent, dialog: HTMLElement): void {
  const stops = event.shiftKey ? tabStops(dialog).reverse() : tabStops(dialog);
  if (event.target !== stops.at(-1)) return;
  event.preventDefault();
  stops[0]?.focus();
}

/** Drawn once, beside the app. `Modal` is drawn twice, and starts all of React's listeners afresh each time. */
export function DialogLayer({ label, covered, onClose, children }: DialogLayerProps): ReactElement {
  const layer = useRef<HTMLDivElement>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    const dialog = layer.current!;
    const listening = new AbortController();
    function whileOnTop<Type extends keyof DocumentEventMap>(
      type: Type,
      handle: (event: DocumentEventMap[Type]) => unknown,
    ): void {
      // Text fields stop their key events from bubbling, so all are heard on the way down.
      const options = { capture: true, signal: listening.signal };
      document.addEventListener(type, (event) => dialog.nextElementSibling ?? handle(event), options);
    }
    const keepFocus = (): unknown =>
      dialog.contains(document.activeElement) ||
      (tabStops(dialog)[0] ?? dialog).focus({ preventScroll: true });
    keepFocus();
    whileOnTop('focus', keepFocus);
    whileOnTop('keydown', (event) => event.key === 'Tab' && wrapTab(event, dialog));
    whileOnTop('keyup', ({ key }) => key === 'Escape' && close());
    return () => listening.abort();
  }, []);
  useEffect(() => () => opener?.focus(), [opener]);

  return createPortal(
    <div
      ref={layer}
      role="dialog"
      aria-modal
      aria-label={label}
      aria-hidden={covered}
      tabIndex={-1}
      style={LAYER}
    >
      {children}
    </div>,
    document.getElementById('root')!,
  );
}
