import type { StatusTone } from '@/components/core';
import type { Mark } from '@/lib/itinerary/planLines';

export const MARK_CHIPS: Record<Mark, { label: string; tone: StatusTone }> = {
  new: { label: 'New', tone: 'amber' },
  changed: { label: 'Changed', tone: 'amber' },
  cancelled: { label: 'Cancelled', tone: 'red' },
};
