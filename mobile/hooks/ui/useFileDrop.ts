import type { DroppedFile } from '@/lib/imports/droppedFile';

/** Whether files are being held over the window. On a phone they come from the picker instead. */
export function useFileDrop(_onDrop: (files: DroppedFile[]) => void): boolean {
  return false;
}
