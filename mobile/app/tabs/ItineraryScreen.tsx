import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';

export default function ItineraryScreen(
  _props: StaticScreenProps<{ itemId?: string } | undefined>,
): ReactElement {
  return <ScreenFrame title="Itinerary" />;
}
