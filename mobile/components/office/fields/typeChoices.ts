import { TYPE_NAMES, type ItemType } from '@crew-travel/contract/plan/itemFields';
import { TYPE_ICONS } from '@/components/itinerary/typeIcons';

const COMMONEST_FIRST: ItemType[] = ['callTime', 'transfer', 'flight', 'hotel', 'other'];

export const TYPE_CHOICES = COMMONEST_FIRST.map((value) => ({
  value,
  label: TYPE_NAMES[value],
  icon: TYPE_ICONS[value],
}));
