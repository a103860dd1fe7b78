import { useEffect, useId, useState } from 'react';
import { openDrawers } from '@/lib/paperwork/openDrawers';
import { scopeId } from '@/store/scope';
import { useScope } from './useScope';

/**
 * Which drawer is open for the person on screen. It closes if that becomes someone else, as when a representation
 * ends, so that one person's receipt or passport is never submitted as another's.
 */
export function usePersonDrawer(): [openKey: string | undefined, open: (key?: string) => void] {
  const person = scopeId(useScope());
  const id = useId();
  const [opened, setOpened] = useState<{ person: string; key: string }>();
  if (opened && opened.person !== person) setOpened(undefined);

  useEffect(() => {
    if (!opened) return undefined;
    openDrawers.add(id);
    return () => void openDrawers.delete(id);
  }, [id, opened]);

  return [opened?.key, (key) => setOpened(key === undefined ? undefined : { person, key })];
}
