import { controlOf } from '@crew-travel/contract/plan/fields';
import type { PlanVehicle } from '@crew-travel/contract/plan/plan';
import { aboard, HANDOVERS, VEHICLE_FIELDS } from '@crew-travel/contract/plan/vehicleFields';
import { counted, listInWords } from '@crew-travel/contract/text/counts';
import { randomUUID } from 'expo-crypto';
import { Fragment, useState, type ReactElement } from 'react';
import { ActionButton, Note, SectionHeading, TextField, TimeField } from '@/components/core';
import { DateField } from '@/components/core/DateField';
import { FormDrawer } from '@/components/forms/FormDrawer';
import { FieldPair } from '@/components/office/fields/FieldPair';
import { PeopleField } from '@/components/office/fields/PeopleField';
import type { CarsEditor } from '@/hooks/cars/useCarsEditor';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { carValues, newCar, readCars } from '@/lib/cars/carForm';
import { askToConfirm } from '@/lib/feedback/confirm';
import { placeOfZone } from '@/lib/office/zoneChoices';

/** Edits a vehicle, or adds any number that are alike. */
export function CarDrawer({
  vehicle: existing,
  editor,
}: {
  vehicle?: PlanVehicle;
  editor: CarsEditor;
}): ReactElement {
  const { people, partyIds, nameOf, drafting } = editor.office;
  // As they stood on opening, so that another coordinator's change is noticed and not overwritten.
  const [plan] = useState(editor.office.plan);
  const [vehicle] = useState(() => existing ?? newCar(plan, randomUUID()));
  const form = useCheckedForm(carValues(vehicle));
  const isOne = !(Number(form.values.count) > 1);
  const others = plan.vehicles.filter(({ id }) => id !== vehicle.id);

  const saveCars = async (summary: string, cars: PlanVehicle[]): Promise<void> => {
    if (await editor.save(summary, { ...plan, vehicles: [...others, ...cars] }, plan)) editor.open(null);
  };
  const save = (): void =>
    void form.submit(
      (values) => readCars(values, vehicle, plan),
      (cars) =>
        saveCars(
          `${existing ? 'Changed' : 'Added'} ${isOne ? cars[0]?.name : counted(cars.length, 'car')}`,
          cars,
        ),
    );
  const remove = async (): Promise<void> => {
    const message = `${listInWords(aboard(vehicle).map(nameOf))} will have no car.`;
    const question = { title: `Remove ${vehicle.name}?`, message, confirmLabel: 'Remove', destructive: true };
    if (aboard(vehicle).length === 0 || (await askToConfirm(question)))
      await saveCars(`Removed ${vehicle.name}`, []);
  };
  const text = (name: 'name' | 'plate' | 'reference'): ReactElement => (
    <TextField {...controlOf(VEHICLE_FIELDS[name])} {...form.text(name)} onSubmitEditing={save} />
  );

  return (
    <FormDrawer
      title={existing ? vehicle.name : 'Add cars'}
      form={form}
      submitLabel={drafting ? 'Add to draft' : isOne ? 'Save the car' : 'Add the cars'}
      onSubmit={save}
      onClose={() => editor.open(null)}
    >
      <FieldPair ratio={2}>
        {text('name')}
        <TextField label="Seats" mono inputMode="numeric" {...form.text('seats')} />
      </FieldPair>
      {!existing && (
        <TextField
          label="How many"
          hint="Several are numbered in turn: Car 1, Car 2."
          mono
          inputMode="numeric"
          {...form.text('count')}
        />
      )}
      {isOne && (
        <>
          {text('plate')}
          <PeopleField label="Drivers" people={people} {...form.choice('driverIds')} />
          <PeopleField
            label="Riders"
            people={people}
            partyIds={partyIds}
            items={plan.items}
            {...form.choice('riderIds')}
          />
        </>
      )}
      <SectionHeading title="The hire" />
      <Note>{`Only its drivers see these. Times are those of ${placeOfZone(vehicle.pickUp?.zone ?? plan.weekend.timezone)}.`}</Note>
      {isOne && text('reference')}
      {HANDOVERS.map((edge) => (
        <Fragment key={edge}>
          <FieldPair ratio={1.9}>
            <DateField
              label={`${VEHICLE_FIELDS[edge].label} date`}
              near={plan.weekend.startDate}
              {...form.choice(`${edge}Date`)}
            />
            <TimeField label={`${VEHICLE_FIELDS[edge].label} time`} {...form.choice(`${edge}Time`)} />
          </FieldPair>
          <TextField label={`${VEHICLE_FIELDS[edge].label} place`} {...form.text(`${edge}Place`)} />
        </Fragment>
      ))}
      {existing && (
        <ActionButton kind="danger" label="Remove the car" disabled={editor.busy} onPress={remove} />
      )}
    </FormDrawer>
  );
}
