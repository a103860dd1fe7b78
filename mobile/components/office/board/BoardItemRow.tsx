import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Checkbox, Cluster, Icon, Note, StatusChip, Tappable } from '@/components/core';
import { TYPE_ICONS } from '@/components/itinerary/typeIcons';
import type { BoardActions } from '@/hooks/board/useBoardState';
import {
  clockOf,
  detailsInWords,
  endInWords,
  offsetsInWords,
  weekendClockInWords,
} from '@/lib/board/itemWords';
import { measure, space, usePalette } from '@/theme';
import { Audience } from './Audience';
import { isDisrupted, ItemMarks, type Marks } from './ItemMarks';

interface Props extends Marks {
  item: PlanItem;
  audience: string;
  /** "Passes 28 of 30", and the names of the two. */
  passes?: string;
  withoutPass?: string;
  weekendZone: string;
  wide: boolean;
  selecting: boolean;
  selected: boolean;
  underCursor: boolean;
  actions: BoardActions;
}

export const BoardItemRow = memo(function BoardItemRow({
  item,
  audience,
  passes,
  withoutPass,
  weekendZone,
  wide,
  selecting,
  selected,
  underCursor,
  actions,
  inDraft,
  flight,
}: Props): ReactElement {
  const palette = usePalette();
  const [end, details] = [endInWords(item), detailsInWords(item)];
  const weekendClock = weekendClockInWords(item.start, weekendZone);
  const toggle = (): void => actions.select([item.id], !selected);
  const marks = (inDraft || isDisrupted(flight) || passes) && (
    <>
      <ItemMarks inDraft={inDraft} flight={flight} item={item} />
      {passes && <StatusChip label={passes} tone={withoutPass ? 'amber' : 'green'} />}
    </>
  );
  const seenBy = (
    <>
      <Audience count={item.assigneeIds.length} words={audience} />
      {withoutPass ? <AppText variant="noteStrong">{`No pass: ${withoutPass}`}</AppText> : null}
    </>
  );
  const zones = (
    <Note mono>
      {offsetsInWords(item)}
      {weekendClock && `\n= ${weekendClock}`}
    </Note>
  );

  return (
    <View
      testID="board-item"
      style={[
        styles.row,
        {
          backgroundColor: selected ? palette.well : palette.card,
          borderBottomColor: palette.rule,
          borderLeftColor: underCursor ? palette.ink : 'transparent',
        },
      ]}
    >
      {(wide || selecting) && (
        <Checkbox hideLabel label={`Select ${item.title}`} checked={selected} onChange={toggle} />
      )}
      <Tappable
        feedback="wash"
        onPress={selecting && !wide ? toggle : () => actions.edit(item)}
        onLongPress={toggle}
        style={wide ? styles.desk : [styles.phone, selecting && styles.besideBox]}
      >
        {wide ? (
          <>
            <AppText variant="mono" style={styles.deskTime}>
              {clockOf(item.start)}
              {end && <AppText variant="mono" tone="quiet">{`–${end}`}</AppText>}
            </AppText>
            <View style={styles.deskZones}>{zones}</View>
            <View style={styles.deskTitle}>
              <Icon name={TYPE_ICONS[item.type]} size={17} />
              <AppText variant="strong" numberOfLines={1} style={styles.shrinks}>
                {item.title}
              </AppText>
              {item.follows && <Icon name="link" size={15} tone="quiet" />}
              {marks}
            </View>
            <AppText variant="note" tone="quiet" numberOfLines={1} style={styles.deskColumn}>
              {details}
            </AppText>
            <View style={styles.deskColumn}>{seenBy}</View>
          </>
        ) : (
          <>
            <View style={styles.phoneTime}>
              <AppText variant="mono">{clockOf(item.start)}</AppText>
              <Note mono>{end}</Note>
            </View>
            <View style={styles.phoneWords}>
              <AppText variant="strong">{item.title}</AppText>
              <Note numberOfLines={1}>{details}</Note>
              {(weekendClock !== '' || (item.end && item.end.zone !== item.start.zone)) && zones}
              {seenBy}
              {marks && <Cluster>{marks}</Cluster>}
            </View>
            {item.follows && <Icon name="link" tone="quiet" />}
            <Icon name={TYPE_ICONS[item.type]} tone="quiet" />
          </>
        )}
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderLeftWidth: 3 },
  desk: {
    flex: 1,
    minHeight: measure.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
  deskTime: { minWidth: 126 },
  deskZones: { minWidth: 140 },
  deskTitle: { flex: 1.2, flexDirection: 'row', alignItems: 'center', gap: 10 },
  deskColumn: { flex: 1 },
  shrinks: { flexShrink: 1 },
  phone: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.gutter - 3,
    paddingRight: space.gutter,
  },
  besideBox: { paddingLeft: 0 },
  phoneTime: { minWidth: 60 },
  phoneWords: { flex: 1, gap: 3 },
});
