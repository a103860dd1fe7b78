import type { PlanHolder } from '@crew-travel/contract/readiness';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Initials, StatusChip } from '@/components/core';
import type { StatusTone } from '@/components/core/StatusChip';
import { call } from '@/lib/itinerary/reachOut';
import { space, usePalette } from '@/theme';

const STATE_CHIPS: Record<PlanHolder['state'], { label: string; tone: StatusTone }> = {
  notSignedIn: { label: 'Not signed in yet', tone: 'red' },
  notOnPhone: { label: 'Not on their phone yet', tone: 'amber' },
  onPhone: { label: 'On their phone', tone: 'neutral' },
  acknowledged: { label: 'Acknowledged', tone: 'green' },
};

interface Props {
  holder: PlanHolder;
  wide: boolean;
  /** Left out where a reminder would not reach them. */
  onRemind?: () => void;
}

export function HolderRow({ holder, wide, onRemind }: Props): ReactElement {
  const palette = usePalette();
  const { displayName, phone, state, soonest, changeCount } = holder;
  return (
    <View testID="holder" style={[styles.row, { borderColor: palette.rule }]}>
      <Initials name={displayName} />
      <View style={[styles.facts, wide && styles.across]}>
        <AppText variant="strong" style={wide && styles.column}>
          {displayName}
        </AppText>
        <View style={wide && styles.column}>
          <StatusChip {...STATE_CHIPS[state]} />
        </View>
        {soonest && (
          <AppText variant="note" tone="quiet" numberOfLines={3} style={wide && styles.rest}>
            {soonest.words}
            {changeCount > 1 ? `, and ${changeCount - 1} more` : ''}
          </AppText>
        )}
      </View>
      {onRemind && <IconButton icon="notifications" label={`Remind ${displayName}`} onPress={onRemind} />}
      {phone && state !== 'acknowledged' ? (
        <IconButton icon="call" label={`Call ${displayName}`} onPress={() => call(phone)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingVertical: space.sm,
    borderTopWidth: 1,
  },
  facts: { flex: 1, gap: space.xs, marginLeft: space.xs },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  column: { width: 230 },
  rest: { flex: 1 },
});
