import type { PlanItem } from '@crew-travel/contract/plan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, AppText, Card, Chip, Cluster, IconButton, type IconName } from '@/components/core';
import type { BoardActions } from '@/hooks/board/useBoardState';
import { useIsWide } from '@/hooks/useIsWide';
import { space } from '@/theme';

interface Props {
  selected: PlanItem[];
  shown: PlanItem[];
  actions: BoardActions;
  onDelete: () => void;
}

export function SelectionBar({ selected, shown, actions, onDelete }: Props): ReactElement {
  const wide = useIsWide();
  const tool = (label: string, icon: IconName, onPress: () => void): ReactElement => (
    <Chip label={label} icon={icon} onPress={onPress} />
  );
  const openFor = (kind: 'addPeople' | 'removePeople' | 'move' | 'repeat') => () =>
    actions.open({ kind, items: selected });
  const [first] = selected;
  const tools = first && (
    <Cluster style={[styles.tools, wide && styles.grows]}>
      {tool('Add people', 'person-add', openFor('addPeople'))}
      {tool('Take off', 'person-remove', openFor('removePeople'))}
      {tool('Move', 'time', openFor('move'))}
      {tool('Repeat', 'repeat', openFor('repeat'))}
      {selected.length === 1 && wide && tool('Duplicate', 'copy', () => actions.duplicate(first))}
      {tool('Delete', 'trash', onDelete)}
    </Cluster>
  );
  return (
    <Card role="toolbar" aria-label="Selection" style={styles.bar}>
      <Cluster>
        <AppText variant="strong" aria-live="polite" style={wide ? styles.count : styles.grows}>
          {selected.length} selected
        </AppText>
        {wide && tools}
        {selected.length < shown.length && (
          <ActionButton
            compact
            kind="quiet"
            label={`Select all ${shown.length}`}
            onPress={() =>
              actions.select(
                shown.map(({ id }) => id),
                true,
              )
            }
          />
        )}
        <IconButton icon="close" label="Clear the selection" onPress={actions.endSelection} />
      </Cluster>
      {!wide && tools}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingVertical: space.xs, paddingRight: space.sm },
  count: { minWidth: 100 },
  grows: { flex: 1 },
  tools: { rowGap: 0 },
});
