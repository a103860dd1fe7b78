import { Fragment, memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider } from '@/components/core';
import type { PlanLine } from '@/lib/itinerary/planLines';
import type { Day, Gap } from '@/lib/itinerary/timeline';
import { longDateText } from '@/lib/time/formats';
import { measure, radius, space, usePalette } from '@/theme';
import { GapLine } from './GapLine';
import { ItemRow } from './ItemRow';

interface Props {
  day: Day;
  /** "Today" or "Tomorrow". */
  near: string | undefined;
  /** Takes the place of `near` beside the date. */
  action?: ReactNode;
  /** The night that follows it. */
  rest: Gap | undefined;
  leadId: string | undefined;
  marksNew: boolean;
  nowMs: number;
  onOpen(line: PlanLine): void;
}

/** Scrolling draws the timeline again at each day, which must not reach the rows. */
export const DayCard = memo(function DayCard({
  day,
  near,
  action,
  rest,
  leadId,
  ...row
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="strong" heading={2} style={styles.date}>
          {longDateText(day.date)}
        </AppText>
        {action ?? (near && <AppText variant="label">{near}</AppText>)}
      </View>
      <View style={[styles.card, { backgroundColor: palette.card, borderColor: palette.rule }]}>
        {day.rows.map(({ line, gap }, index) => (
          <Fragment key={line.id}>
            {gap && (index > 0 || gap.kind !== 'rest') ? <GapLine gap={gap} /> : index > 0 && <Divider />}
            <ItemRow line={line} isLead={line.id === leadId} {...row} />
          </Fragment>
        ))}
        {rest && <GapLine gap={rest} />}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  heading: {
    minHeight: measure.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: 2,
    alignContent: 'center',
  },
  date: { flexGrow: 1, flexShrink: 1 },
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
});
