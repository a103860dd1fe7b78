import { listInWords } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Drawer, Initials, ListRow, RowGroup } from '@/components/core';
import { CappedRows } from '@/components/core/CappedRows';
import { ItemRow } from '@/components/itinerary/ItemRow';
import { useOpenLine } from '@/components/itinerary/useOpenLine';
import { useAccount } from '@/hooks/session/useAccount';
import { useActing } from '@/hooks/session/useActing';
import type { SharedDay, SharedLine } from '@/lib/itinerary/driversTimeline';
import { longDateText } from '@/lib/time/formats';
import type { NamedPerson } from '@/store/slices/actingSlice';
import { space } from '@/theme';

const firstName = ({ displayName }: NamedPerson): string => displayName.split(' ')[0] ?? '';

export function DriversDay({ day, nowMs }: { day: SharedDay; nowMs: number }): ReactElement {
  const { represented } = useAccount();
  const { actFor } = useActing();
  const openLine = useOpenLine();
  const [asked, setAsked] = useState<SharedLine>();
  const areDistinct = new Set(represented.map(firstName)).size === represented.length;

  function openAs(driver: NamedPerson, { line }: SharedLine): void {
    setAsked(undefined);
    actFor(driver);
    openLine(line);
  }

  return (
    <>
      <AppText variant="strong" heading={2} style={styles.date}>
        {longDateText(day.date)}
      </AppText>
      <CappedRows
        rows={day.rows}
        draw={(row) => (
          <View key={row.key} testID="drivers-item" style={styles.row}>
            <AppText variant="label" tone="ink" style={styles.names}>
              {listInWords(
                row.drivers.map((driver) => (areDistinct ? firstName(driver) : driver.displayName)),
              )}
            </AppText>
            <ItemRow
              line={{ ...row.line, companions: [] }}
              nowMs={nowMs}
              isLead={false}
              marksNew={false}
              onOpen={() => (row.drivers.length > 1 ? setAsked(row) : openAs(row.drivers[0]!, row))}
            />
          </View>
        )}
      />
      {asked && (
        <Drawer
          open
          small
          label={asked.line.title}
          title="Open for whom?"
          onClose={() => setAsked(undefined)}
        >
          <RowGroup>
            {asked.drivers.map((driver) => (
              <ListRow
                key={driver.id}
                leading={<Initials name={driver.displayName} />}
                title={driver.displayName}
                onPress={() => openAs(driver, asked)}
              />
            ))}
          </RowGroup>
        </Drawer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { paddingTop: space.sm, paddingHorizontal: 2 },
  row: { paddingTop: 10, paddingBottom: space.xs },
  names: { paddingHorizontal: 14 },
});
