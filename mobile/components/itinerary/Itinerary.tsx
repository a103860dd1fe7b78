import type { Trip } from '@crew-travel/contract/trip/trip';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useItinerary, type OwnItinerary } from '@/hooks/itinerary/useItinerary';
import { ItemDrawer } from './ItemDrawer';
import { PlanList } from './PlanList';

interface Props {
  trip: Trip;
  /** Stands above Next up, and scrolls away with it. */
  banner?: ReactNode;
  /** The item that a push, a message or another screen leads to. */
  linkedId: string | undefined;
  onLinkClosed(): void;
}

export function Itinerary(props: Props): ReactElement {
  return <ListAndDrawer {...props} itinerary={useItinerary(props.trip)} />;
}

function ListAndDrawer({
  trip,
  itinerary,
  banner,
  linkedId,
  onLinkClosed,
}: Props & { itinerary: OwnItinerary }): ReactElement {
  // Kept this low, so that a tap neither draws the navigators nor reads the trips again.
  const [tappedId, setTappedId] = useState<string>();
  const opened =
    itinerary.lines.find(({ id }) => id === linkedId) ?? itinerary.lines.find(({ id }) => id === tappedId);

  function close(): void {
    setTappedId(undefined);
    if (linkedId) onLinkClosed();
  }

  return (
    <>
      <PlanList trip={trip} itinerary={itinerary} banner={banner} onOpenItem={setTappedId} />
      {opened && <ItemDrawer line={opened} trip={trip} onClose={close} />}
    </>
  );
}
