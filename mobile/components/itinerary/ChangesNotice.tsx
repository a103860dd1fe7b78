import { counted } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Drawer } from '@/components/core';
import { useActing } from '@/hooks/session/useActing';
import type { PlanLine } from '@/lib/itinerary/planLines';
import { radius, space, usePalette } from '@/theme';
import { ChangeReview } from './ChangeReview';
import { ChangeSummary } from './ChangeSummary';

/** More than this does not fit above the timeline, and nobody should acknowledge what they were not shown. */
const MOST_SHOWN = 2;

interface Props {
  lines: PlanLine[];
  onAcknowledge(): void;
}

export function ChangesNotice({ lines, onAcknowledge }: Props): ReactElement | null {
  const palette = usePalette();
  const { actingAs, readOnly } = useActing();
  const [reviewing, setReviewing] = useState(false);
  const marked = lines.filter(({ mark }) => mark !== null);
  if (marked.length === 0) return null;

  const whose = actingAs ? `${actingAs.displayName}’s plan` : 'your plan';
  const isWholePlan = lines.every(({ mark }) => mark === 'new');
  const fits = isWholePlan || marked.length <= MOST_SHOWN;
  const title = isWholePlan
    ? `${counted(marked.length, 'new item')} on ${whose}`
    : `${counted(marked.length, 'change')} to ${whose}`;

  function acknowledge(): void {
    setReviewing(false);
    onAcknowledge();
  }

  return (
    <View
      testID="plan-changes"
      role="status"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: palette.amberWash }]}
    >
      <View style={styles.head}>
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        {fits && !readOnly && <ActionButton compact label="Got it" onPress={acknowledge} />}
        {!fits && <ActionButton compact label="Review" onPress={() => setReviewing(true)} />}
      </View>
      {fits && !isWholePlan && (
        <View style={styles.summaries}>
          {marked.map((line) => (
            <ChangeSummary key={line.id} line={line} />
          ))}
        </View>
      )}
      <Drawer
        open={reviewing}
        title={title}
        onClose={() => setReviewing(false)}
        footer={!readOnly && <ActionButton label="Got it" onPress={acknowledge} />}
      >
        {reviewing && <ChangeReview lines={marked} />}
      </Drawer>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.xs, padding: space.sm, paddingLeft: space.lg, borderRadius: radius.card },
  head: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  summaries: { gap: 6, paddingRight: space.sm, paddingBottom: space.xs },
});
