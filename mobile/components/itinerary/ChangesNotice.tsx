import { counted } from '@crew-travel/contract/text/counts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, Drawer } from '@/components/core';
import { useActing } from '@/hooks/session/useActing';
import type { ChangeNews } from '@/lib/itinerary/changeNews';
import { instantText } from '@/lib/time/formats';
import { measure, radius, space, usePalette } from '@/theme';
import { ChangeSummary } from './ChangeSummary';

/** More than this would bury the day, so the rest are reviewed in a drawer. */
const MOST_SHOWN = 3;

interface Props {
  news: ChangeNews;
  /** The item that Next up shows. */
  leadId: string | undefined;
  /** Its first lines have scrolled out of sight. */
  isClipped: boolean;
  onAcknowledge(): void;
}

/** "Got it" follows all that it covers, and gives way to "Review" while any of that is hidden. */
export function ChangesNotice({ news, leadId, isClipped, onAcknowledge }: Props): ReactElement {
  const palette = usePalette();
  const { actingAs, readOnly } = useActing();
  const [reviewing, setReviewing] = useState(false);
  const { altered, isFirstPlan } = news;
  const added = isFirstPlan ? [] : news.added;
  const count = altered.length + added.length;

  const whose = actingAs && `${actingAs.displayName}’s plan`;
  const title =
    count === 0
      ? `${whose ?? 'Your plan'} is ready`
      : `${counted(count, 'change')} to ${whose ?? 'your plan'}`;
  const isWhole = count === 0 || (!isClipped && Math.max(altered.length, added.length) <= MOST_SHOWN);

  function acknowledge(): void {
    setReviewing(false);
    onAcknowledge();
  }

  const changes = (most: number, shownId?: string): ReactElement => (
    <>
      {altered.slice(0, most).map((line) => (
        <ChangeSummary key={line.id} line={line} isLead={line.id === shownId} />
      ))}
      {added.length > 0 && (
        <View accessible testID="plan-change">
          <AppText variant="strong">{counted(added.length, 'item')} added</AppText>
          {added.length <= most &&
            added.map((line) => (
              <AppText key={line.id} variant="note">
                {line.title}, {line.car ? line.vehicle : instantText(line.dueAt, line.startZone)}
              </AppText>
            ))}
        </View>
      )}
    </>
  );

  return (
    <View
      testID="plan-changes"
      role="status"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: palette.amberWash }]}
    >
      {count > 0 && <View style={styles.changes}>{changes(MOST_SHOWN, leadId)}</View>}
      <View style={styles.foot}>
        <AppText
          variant={count === 0 ? 'strong' : 'note'}
          tone={count === 0 ? 'ink' : 'quiet'}
          style={styles.title}
        >
          {title}
        </AppText>
        {isWhole && !readOnly && <ActionButton compact label="Got it" onPress={acknowledge} />}
        {!isWhole && <ActionButton compact label="Review" onPress={() => setReviewing(true)} />}
      </View>
      {reviewing && (
        <Drawer open title={title} onClose={() => setReviewing(false)}>
          {changes(Infinity)}
          {!readOnly && <ActionButton label="Got it" onPress={acknowledge} />}
        </Drawer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: space.sm, padding: 6, paddingLeft: space.lg, borderRadius: radius.hero },
  changes: { gap: space.sm, paddingTop: 6, paddingRight: 10 },
  foot: { minHeight: measure.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
