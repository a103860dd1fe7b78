import { Fragment, type ReactElement } from 'react';
import { ListRow, RowGroup, Drawer, SectionHeading } from '@/components/core';
import { useStartDraft } from '@/hooks/api/usePlan';
import type { Board } from '@/hooks/board/useBoard';
import { useWeekendTools } from './useWeekendTools';

/** On a phone, all that a desk has in its sidebar and across the top of the board. */
export function ToolsDrawer({ board }: { board: Board }): ReactElement {
  const { office, actions, close } = board;
  const { id, name } = office.plan.weekend;
  const groups = useWeekendTools(id);
  const startDraft = useStartDraft(id);
  const closeAnd = (act: () => void) => () => {
    close();
    act();
  };
  return (
    <Drawer open label={name} title="Tools" onClose={close}>
      <RowGroup>
        <ListRow
          icon="eye"
          title="View as"
          detail="See the weekend as one person gets it"
          accessibilityLabel="View as"
          onPress={() => actions.open({ kind: 'viewAs' })}
        />
        {!office.drafting && (
          <ListRow
            icon="layers"
            title="Start a draft"
            detail="Gather edits, then publish them together"
            accessibilityLabel="Start a draft"
            onPress={closeAnd(startDraft)}
          />
        )}
      </RowGroup>
      {groups.map(({ title, tools }) => (
        <Fragment key={title}>
          <SectionHeading small title={title} />
          <RowGroup>
            {tools.map(({ label, icon, onPress }) => (
              <ListRow key={label} icon={icon} title={label} onPress={closeAnd(onPress)} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Drawer>
  );
}
