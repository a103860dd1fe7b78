import type { AttentionLine } from '@crew-travel/contract/checks/attention';
import { useLinkTo } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  Cluster,
  Icon,
  ListRow,
  RowGroup,
  SectionHeading,
  StatusChip,
  Tappable,
  type Status,
} from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import { useAttention } from '@/hooks/api/useAttention';
import { useOfficeWeekends } from '@/hooks/api/useWeekends';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { space } from '@/theme';

const FIRST_LINES = { desk: 10, phone: 3 };

const URGENCY_CHIPS: Record<AttentionLine['urgency'], Status> = {
  now: { label: 'Now', tone: 'red' },
  soon: { label: 'Soon', tone: 'amber' },
  later: { label: 'Later', tone: 'neutral' },
  waiting: { label: 'Waiting', tone: 'neutral' },
};

export function NeedsYou(): ReactElement {
  const linkTo = useLinkTo();
  const read = useAttention();
  const weekends = useOfficeWeekends().data;
  const first = FIRST_LINES[useIsWide() ? 'desk' : 'phone'];
  const [showsAll, setShowsAll] = useState(false);
  const lines = read.data ?? [];
  const shown = showsAll || lines.length <= first + 1 ? lines : lines.slice(0, first);

  const row = ({ weekendId, message, urgency, action, path }: AttentionLine): ReactElement => (
    <Tappable
      key={`${path} ${message}`}
      testID="needs-you"
      feedback="wash"
      onPress={() => linkTo(path)}
      style={styles.line}
    >
      <View style={styles.top}>
        <Cluster style={styles.about}>
          <StatusChip {...URGENCY_CHIPS[urgency]} />
          <AppText variant="label">
            {weekends?.find(({ id }) => id === weekendId)?.name ?? 'The team'}
          </AppText>
        </Cluster>
        <AppText variant="noteStrong">{action}</AppText>
        <Icon name="chevron-forward" size={16} tone="quiet" />
      </View>
      <AppText variant={urgency === 'now' ? 'strong' : 'body'} numberOfLines={5}>
        {message}
      </AppText>
    </Tappable>
  );

  return (
    <>
      <SectionHeading title="Needs you" />
      {read.data ? (
        <RowGroup>
          {shown.map(row)}
          {lines.length === 0 && (
            <ListRow
              icon="checkmark"
              title="Nothing for now"
              detail="Broken journeys, unconfirmed changes and waiting paperwork show here."
            />
          )}
        </RowGroup>
      ) : (
        <ReadState reads={[read]} />
      )}
      {shown.length < lines.length && (
        <ActionButton kind="secondary" label={`Show all ${lines.length}`} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  about: { flex: 1 },
});
