import type { Trip } from '@crew-travel/contract/trip/trip';
import { useState, type ReactElement } from 'react';
import { AfterFirstFrame } from '@/components/core';
import { FirstLook } from '@/components/itinerary/FirstLook';
import { endpoints } from '@/lib/api/endpoints';
import { lastWeekendPath } from '@/lib/navigation/lastWeekendPath';
import { launchUrl } from '@/lib/navigation/launchUrl';
import { runtime } from '@/lib/runtime';
import { selectScope } from '@/store/selectors';
import { Navigator } from './Navigator';

function tripToReopen(url: string | null): Trip | undefined {
  const state = runtime.store.getState();
  const { weekendId } = state.place;
  if (!weekendId || !url?.endsWith(`/${lastWeekendPath()}`)) return undefined;
  return runtime.reads.inMemory(selectScope(state), endpoints.weekends.trip(weekendId));
}

/** Starting the navigators takes longer than drawing Next up, so when the app reopens on a weekend that goes first. */
export function Opening(): ReactElement {
  const [url] = useState(launchUrl);
  const [trip] = useState(() => tripToReopen(url));
  if (!trip) return <Navigator url={url} />;
  return (
    <AfterFirstFrame meanwhile={<FirstLook trip={trip} />}>
      <Navigator url={url} />
    </AfterFirstFrame>
  );
}
