import { weekdayInWords } from '@crew-travel/contract/time/dateWords';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Note, Tappable } from '@/components/core';
import { DESK_LIST } from '@/components/office/tables/deskList';
import type { Board } from '@/hooks/board/useBoard';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useSidebarWidths } from '@/hooks/ui/useSidebarWidths';
import { daysOf } from '@/lib/board/boardDays';
import { gridRows, type GridRow } from '@/lib/board/boardRows';
import { measure, space, usePalette, useTextScale } from '@/theme';
import { BoardEmpty } from './BoardEmpty';
import { GridCell } from './GridCell';
import { dateText } from '@/lib/time/formats';

const COLUMNS = { desk: { name: 230, day: 130 }, phone: { name: 132, day: 58 } };

/** The party against the days. Days that do not fit are paged, so that the names never scroll away. */
export function PeopleGrid({ board }: { board: Board }): ReactElement {
  const { office, settledFilter: filter, actions } = board;
  const palette = usePalette();
  const wide = useIsWide();
  const width = useSidebarWidths().screen;
  const fontScale = useTextScale();
  const [offset, setOffset] = useState(0);
  const column = COLUMNS[wide ? 'desk' : 'phone'];
  const allDays = filter.day ? [filter.day] : daysOf(office.plan);
  const nothing = filter.day || filter.types.length > 0 ? 'None of these' : 'Nothing planned';
  const fitting = Math.max(
    1,
    Math.floor((Math.min(width, measure.desk) - column.name) / (column.day * fontScale)),
  );
  const from = Math.max(0, Math.min(offset, allDays.length - fitting));
  const days = allDays.slice(from, from + fitting);
  const rule = { borderColor: palette.rule };
  const nameColumn = [styles.name, { width: column.name }];

  const renderRow = ({ item: { person, itemsByDay, nights } }: { item: GridRow }): ReactElement => {
    const openPerson = (): void => actions.open({ kind: 'person', personId: person.id });
    const idle = itemsByDay.size === 0;
    return (
      <View style={[styles.row, rule, { backgroundColor: palette.card }]}>
        <Tappable
          feedback="wash"
          onPress={openPerson}
          style={[nameColumn, idle && { backgroundColor: palette.amberWash }]}
        >
          <AppText variant={wide ? 'strong' : 'noteStrong'} numberOfLines={wide || idle ? 1 : 2}>
            {person.displayName}
          </AppText>
          {(wide || idle) && <Note numberOfLines={1}>{idle ? nothing : person.groups.join(', ')}</Note>}
        </Tappable>
        {days.map((day) => (
          <GridCell
            key={day}
            name={`${person.displayName}, ${dateText(day)}`}
            items={itemsByDay.get(day)}
            hasBed={nights.has(day)}
            wide={wide}
            onPress={
              itemsByDay.has(day) ? openPerson : () => actions.create({ assigneeIds: [person.id] }, day)
            }
          />
        ))}
      </View>
    );
  };

  return (
    <>
      <View style={[styles.row, styles.head, rule]}>
        <View style={[nameColumn, styles.pager]}>
          {allDays.length > fitting ? (
            <>
              <IconButton
                icon="chevron-back"
                label="Earlier days"
                disabled={from === 0}
                onPress={() => setOffset(from - fitting)}
              />
              <IconButton
                icon="chevron-forward"
                label="Later days"
                disabled={from + fitting >= allDays.length}
                onPress={() => setOffset(from + fitting)}
              />
            </>
          ) : (
            <AppText variant="label">Party</AppText>
          )}
        </View>
        {days.map((day) => (
          <AppText key={day} variant="label" style={[styles.day, wide ? styles.deskDay : styles.phoneDay]}>
            {wide ? dateText(day) : `${weekdayInWords(day)}\n${Number(day.slice(8))}`}
          </AppText>
        ))}
      </View>
      <FlashList
        {...DESK_LIST}
        testID="board-people"
        data={gridRows(office.plan, office.people, filter)}
        renderItem={renderRow}
        keyExtractor={({ person }) => person.id}
        ListEmptyComponent={<BoardEmpty board={board} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  head: { minHeight: measure.touch, alignItems: 'center' },
  name: { justifyContent: 'center', paddingLeft: space.gutter, paddingRight: space.sm },
  pager: { flexDirection: 'row', justifyContent: 'flex-start', alignItems: 'center' },
  day: { flex: 1 },
  deskDay: { paddingHorizontal: space.md },
  phoneDay: { textAlign: 'center' },
});
