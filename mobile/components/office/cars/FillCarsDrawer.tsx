import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { countedPeople, listInWords } from '@crew-travel/contract/text/counts';
import { fillVehicles, freeSeats } from '@crew-travel/contract/vehicles/fillVehicles';
import { useState, type ReactElement } from 'react';
import { ActionButton, AppText, Checkbox, Drawer, FigureStrip, Notice } from '@/components/core';
import { usePlanWriter } from '@/hooks/api/usePlan';
import type { CarsEditor } from '@/hooks/cars/useCarsEditor';

const MOST_NAMED = 12;

export function FillCarsDrawer({ editor }: { editor: CarsEditor }): ReactElement {
  const { office, waiting, needing, travelOf } = editor;
  const { submit, busy } = usePlanWriter(office.plan.weekend.id);
  const [includesAll, setIncludesAll] = useState(needing.length === 0);
  const wanted = includesAll ? waiting : needing;
  const { plan, unplaced } = fillVehicles(office.plan, wanted, travelOf);
  const close = (): void => editor.open(null);
  const propose = (): Promise<boolean> =>
    submit({ summary: 'Filled the cars', operations: operationsBetween(office.plan, plan), proposal: true });

  return (
    <Drawer
      open
      label="Goes into your draft"
      title="Fill the cars"
      onClose={close}
      footer={
        <ActionButton
          label="Propose these cars"
          disabled={unplaced.length === wanted.length}
          busy={busy}
          onPress={async () => (await propose()) && close()}
        />
      }
    >
      <AppText tone="quiet">
        Those who share flights and a hotel ride together. Nobody who has a seat is moved, and you choose who
        drives.
      </AppText>
      {waiting.length > needing.length && (
        <Checkbox
          label={`Include ${countedPeople(waiting.length - needing.length)} with a transfer or no flight`}
          checked={includesAll}
          onChange={setIncludesAll}
        />
      )}
      <FigureStrip
        figures={[
          { label: 'Seated', value: wanted.length - unplaced.length },
          { label: 'Left over', value: unplaced.length, attention: unplaced.length > 0 },
          {
            label: 'Seats spare',
            value: plan.vehicles.reduce((sum, vehicle) => sum + freeSeats(vehicle), 0),
          },
        ]}
      />
      {unplaced.length > 0 && (
        <Notice
          tone="amber"
          message={`No car that fits their flights has a seat for ${listInWords(unplaced.map(office.nameOf), MOST_NAMED)}. Add cars, or seat them by hand.`}
        />
      )}
    </Drawer>
  );
}
