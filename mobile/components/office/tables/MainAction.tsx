import type { ReactElement } from 'react';
import { ActionButton, IconButton, type IconName } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** A screen's main action, in its title bar: a button on a desk, and its icon on a phone. */
export function MainAction(action: Props): ReactElement {
  return useIsWide() ? <ActionButton compact {...action} /> : <IconButton kind="ink" {...action} />;
}
