import type { ProposalLine } from '@crew-travel/contract/mending/proposal';
import { countedPeople } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Cluster, Note, StatusChip, type StatusTone } from '@/components/core';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { space } from '@/theme';

const TONES: Record<ProposalLine['verb'], StatusTone> = {
  Deleted: 'red',
  'Taken off': 'red',
  Freed: 'red',
  Unlinked: 'neutral',
  New: 'green',
  'Put on': 'green',
  Moved: 'amber',
  'To book': 'amber',
};

interface Props {
  line: ProposalLine;
  describe: (userIds: string[]) => string;
}

export function ProposalRow({ line: { verb, title, detail, userIds }, describe }: Props): ReactElement {
  const wide = useIsWide();
  const who = `${userIds.length > 2 ? `${countedPeople(userIds.length)}: ` : ''}${describe(userIds)}`;
  return (
    <View testID="proposal-line" style={[styles.row, wide && styles.desk]}>
      <Cluster style={wide && styles.verb}>
        <StatusChip label={verb} tone={TONES[verb]} />
      </Cluster>
      <View style={wide && styles.what}>
        <AppText variant="strong">{title}</AppText>
        <Note>{detail}</Note>
      </View>
      <AppText variant="note" style={wide && styles.who}>
        {who}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.md, paddingHorizontal: space.lg },
  desk: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  verb: { minWidth: 84 },
  what: { flex: 3 },
  who: { flex: 2 },
});
