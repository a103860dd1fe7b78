import { nightCount, type Nights } from '@crew-travel/contract/plan/roomNights';
import { counted } from '@crew-travel/contract/text/counts';
import { dateText } from '../time/formats';

/** "Thu 1 Jul – Mon 5 Jul · 4 nights" */
export function nightsText(nights: Nights): string {
  return `${dateText(nights.checkIn)} – ${dateText(nights.checkOut)} · ${counted(nightCount(nights), 'night')}`;
}
