import type { ReactElement } from 'react';
import { ActionButton, Cluster, IconButton, ToolButton } from '@/components/core';
import { useStartDraft } from '@/hooks/api/usePlan';
import type { Board } from '@/hooks/board/useBoard';
import { useIsWide } from '@/hooks/ui/useIsWide';

export function BoardButtons({ board }: { board: Board }): ReactElement {
  const { office, actions, addItem } = board;
  const wide = useIsWide();
  const startDraft = useStartDraft(office.plan.weekend.id);
  return wide ? (
    <Cluster>
      <IconButton icon="keypad" label="Keyboard shortcuts" onPress={() => actions.open({ kind: 'keys' })} />
      <IconButton
        icon="person-add"
        label="Add people to the party"
        onPress={() => actions.open({ kind: 'party' })}
      />
      <ToolButton icon="eye" label="View as" onPress={() => actions.open({ kind: 'viewAs' })} />
      {!office.drafting && <ToolButton icon="layers" label="Start a draft" onPress={startDraft} />}
      <ActionButton compact icon="add" label="Add item" onPress={addItem} />
    </Cluster>
  ) : (
    <>
      <IconButton icon="ellipsis-horizontal" label="Tools" onPress={() => actions.open({ kind: 'tools' })} />
      <IconButton kind="ink" icon="add" label="Add item" onPress={addItem} />
    </>
  );
}
