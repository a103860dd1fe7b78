import type { ReactElement } from 'react';
import { useAccount } from '@/hooks/session/useAccount';
import { ManagersBar } from './ManagersBar';

export function PersonBar(): ReactElement | null {
  return useAccount().represented.length > 0 ? <ManagersBar /> : null;
}
