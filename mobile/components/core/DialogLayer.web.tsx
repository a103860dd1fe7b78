import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { DialogLayerProps } from './DialogLayer.types';

const LAYER: CSSProperties = { position: 'fixed', inset: 0, zIndex: 1, display: 'flex', outline: 'none' };

/** Sends Tab from a dialog's last control to its first, and back. */
function wrapTab(event: KeyboardEvent, dialog: HTMLElement): void {
  const stops = [...dialog.querySelectorAll<HTMLElement>(':not(:disabled)')].filter(
    ({ tabIndex, offsetParent }) => tabIndex >= 0 && offsetParent,
  );
  if (event.shiftKey) stops.reverse();
  if (event.target !== dialog && event.target !== stops.at(-1)) return;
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
    const keepFocus = (): unknown => dialog.contains(document.activeElement) || dialog.focus();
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
