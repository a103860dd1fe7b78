import { nightCount, type Nights } from '@crew-travel/contract/plan/roomNights';
import type { ViewStyle } from 'react-native';

export interface GridLayout {
  nights: string[];
  /** What is in view without scrolling sideways. Sentences and buttons keep within it. */
  visibleWidth: number;
  labelWidth: number;
  nightWidth: number;
  /** The height of one bed's line. */
  lineHeight: number;
  wide: boolean;
}

/** Places a bar over its nights. */
export function across({ nights, nightWidth }: GridLayout, run: Nights): ViewStyle {
  const left = nights.indexOf(run.checkIn) * nightWidth;
  return { position: 'absolute', top: 0, bottom: 0, left, width: nightCount(run) * nightWidth };
}
