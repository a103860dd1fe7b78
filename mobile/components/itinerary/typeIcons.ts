import type { ItemType } from '@crew-travel/contract/plan/plan';
import type { IconName } from '@/components/core';

export const TYPE_ICONS: Record<ItemType, IconName> = {
  flight: 'airplane',
  transfer: 'bus',
  hotel: 'bed',
  callTime: 'stopwatch',
  other: 'flag',
};
