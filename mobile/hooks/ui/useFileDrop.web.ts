import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { browserFile, type DroppedFile } from '@/lib/imports/droppedFile';

/** Takes files that are dropped or pasted anywhere on this screen. */
export function useFileDrop(onDrop: (files: DroppedFile[]) => void): boolean {
  const focused = useIsFocused();
  const [isOver, setOver] = useState(false);
  const take = useEffectEvent((event: Event, transfer: DataTransfer | null) => {
    setOver(false);
    if (!transfer?.files.length) return;
    event.preventDefault();
    onDrop(Array.from(transfer.files, browserFile));
  });
  useEffect(() => {
    if (!focused) return undefined;
    const listening = new AbortController();
    const options = { signal: listening.signal };
    const hover = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setOver(true);
    };
    // Words copied from a mail can come with a picture of themselves.
    const paste = (event: ClipboardEvent): void => {
      if (!event.clipboardData?.types.includes('text/plain')) take(event, event.clipboardData);
    };
    window.addEventListener('dragover', hover, options);
    window.addEventListener('dragleave', ({ relatedTarget }) => relatedTarget ?? setOver(false), options);
    window.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
    window.addEventListener('paste', paste, options);
    return () => listening.abort();
  }, [focused]);
  return isOver;
}
