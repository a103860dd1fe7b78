import type { PlanVehicle } from '@crew-travel/contract/plan/plan';
import { aboardByName } from '@crew-travel/contract/plan/vehicleFields';
import { counted } from '@crew-travel/contract/text/counts';
import { freeSeats, suitsVehicle } from '@crew-travel/contract/vehicles/fillVehicles';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, Icon, Note, Tappable } from '@/components/core';
import { DragArea } from '@/components/office/placing/DragArea';
import { FreePlace, TakenPlace } from '@/components/office/placing/PlaceBars';
import type { CarsEditor } from '@/hooks/cars/useCarsEditor';
import { travelWords } from '@/lib/cars/travelWords';
import { measure, radius, space, usePalette, useTextScale } from '@/theme';

export function CarCard({ vehicle, editor }: { vehicle: PlanVehicle; editor: CarsEditor }): ReactElement {
  const palette = usePalette();
  const line = { height: measure.touch * useTextScale() };
  const { held, office, travelOf, open } = editor;
  const { id: vehicleId, name, plate, seats, driverIds } = vehicle;
  const people = aboardByName(vehicle, office.nameOf);
  const free = counted(freeSeats(vehicle), 'free seat');
  const coming = held && !people.includes(held.userId) ? held : undefined;
  const place = coming && (() => void editor.move(coming, vehicleId));
  const wordsOf = (userId: string): string[] => Object.values(travelWords(travelOf(userId), office.plan));
  // The heading says how its first person travels, and each row only what differs.
  const shared = people[0] ? wordsOf(people[0]) : [];

  return (
    <DragArea
      role="group"
      aria-label={name}
      onDrop={place}
      style={[styles.card, { backgroundColor: palette.card, borderColor: palette.rule }]}
    >
      <Tappable
        feedback="wash"
        aria-label={`${place ? 'Put in' : 'Edit'} ${name}`}
        onPress={place ?? (() => open({ kind: 'edit', vehicleId }))}
        style={styles.head}
      >
        <View style={styles.title}>
          <AppText variant="card" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <Icon name="pencil" size={14} tone="quiet" />
          <AppText variant="label" style={styles.count}>
            {dotted(plate, `${people.length}/${seats}`)}
          </AppText>
        </View>
        <Note>{dotted(...shared) || 'Empty'}</Note>
      </Tappable>
      <View style={styles.seats}>
        {people.map((userId) => {
          const drives = driverIds.includes(userId);
          return (
            <TakenPlace
              key={userId}
              who={{ userId, vehicleId }}
              editor={editor}
              detail={drives ? 'driver' : 'rider'}
              note={dotted(
                drives ? 'Driver' : '',
                ...wordsOf(userId).filter((words) => !shared.includes(words)),
              )}
              icon={drives ? 'key' : undefined}
              isHeld={held?.userId === userId && held.vehicleId === vehicleId}
              onSwap={coming && (() => void editor.swap(coming, { userId, vehicleId }))}
              style={line}
            />
          );
        })}
        {freeSeats(vehicle) > 0 && (
          <FreePlace
            words={free}
            label={`${free} in ${name}`}
            inviting={coming !== undefined && suitsVehicle(vehicle, coming.userId, travelOf)}
            onPress={place ?? (() => open({ kind: 'chooseRider', vehicleId }))}
            style={line}
          />
        )}
        {editor.findings
          .filter(({ vehicleIds }) => vehicleIds?.includes(vehicleId))
          .map(({ key, kind, message }) => (
            <View key={key} style={styles.fault}>
              <Icon name="warning" size={15} tone="red" />
              <AppText variant="note" tone="red" style={styles.message}>
                {kind === 'noDriver' ? 'No driver' : message}
              </AppText>
              {kind === 'noDriver' && (
                <Chip
                  label="Choose"
                  accessibilityLabel={`Choose a driver for ${name}`}
                  onPress={() => open({ kind: 'chooseDriver', vehicleId })}
                />
              )}
            </View>
          ))}
      </View>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  head: { gap: 2, paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  count: { marginLeft: 'auto' },
  seats: { paddingHorizontal: 6, paddingBottom: 6 },
  fault: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 6 },
  message: { flex: 1, paddingVertical: space.xs },
});
