import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  AppText,
  Card,
  Chip,
  Cluster,
  Icon,
  IconButton,
  Tappable,
  type IconName,
} from '@/components/core';
import type { Board } from '@/hooks/board/useBoard';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { measure, radius, space } from '@/theme';

export function SelectionBar({ board }: { board: Board }): ReactElement {
  const { selected, shown, actions, selectAll, remove } = board;
  const wide = useIsWide();
  const openFor = (kind: 'addPeople' | 'removePeople' | 'move' | 'repeat') => () =>
    actions.open({ kind, items: selected });
  const tool = (label: string, icon: IconName, onPress: () => void): ReactElement =>
    wide ? (
      <Chip label={label} icon={icon} onPress={onPress} />
    ) : (
      <Tappable feedback="wash" onPress={onPress} style={styles.phoneTool}>
        <Icon name={icon} size={20} />
        <AppText variant="noteStrong" style={styles.phoneLabel}>
          {label}
        </AppText>
      </Tappable>
    );
  const only = selected.length === 1 && selected[0];
  const tools = (
    <View style={[styles.tools, wide && styles.deskTools]}>
      {tool('Add people', 'person-add', openFor('addPeople'))}
      {tool('Take off', 'person-remove', openFor('removePeople'))}
      {tool('Move', 'time', openFor('move'))}
      {tool('Repeat', 'repeat', openFor('repeat'))}
      {only && wide && tool('Duplicate', 'copy', () => actions.duplicate(only))}
      {tool('Delete', 'trash', () => remove(selected))}
    </View>
  );
  return (
    <Card role="toolbar" aria-label="Selection" style={styles.bar}>
      <Cluster style={styles.line}>
        <AppText variant="strong" aria-live="polite" style={[styles.count, !wide && styles.grows]}>
          {selected.length} selected
        </AppText>
        {wide && tools}
        {selected.length < shown.length && (
          <ActionButton
            compact
            kind="quiet"
            label={`All ${shown.length}`}
            accessibilityLabel={`Select all ${shown.length}`}
            onPress={selectAll}
          />
        )}
        <IconButton icon="close" label="Clear the selection" onPress={actions.endSelection} />
      </Cluster>
      {!wide && tools}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, padding: space.xs },
  line: { gap: 0 },
  count: { minWidth: 116, paddingLeft: space.md },
  grows: { flex: 1 },
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
  deskTools: { flex: 1, columnGap: space.sm },
  phoneTool: {
    flexGrow: 1,
    minWidth: measure.touch,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.tile,
  },
  phoneLabel: { fontSize: 12 },
});
