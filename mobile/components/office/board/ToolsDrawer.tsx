import { Fragment, type ReactElement } from 'react';
import { ListRow, RowGroup, Drawer, SectionHeading } from '@/components/core';
import { useStartDraft } from '@/hooks/api/usePlan';
import type { BoardActions } from '@/hooks/board/useBoardState';
import type { OfficeView } from '@/lib/office/officeView';
import { useWeekendTools } from './useWeekendTools';

/** On a phone, all that a desk has in its sidebar and across the top of the board. */
export function ToolsDrawer({
  office,
  actions,
}: {
  office: OfficeView;
  actions: BoardActions;
}): ReactElement {
  const { id, name } = office.plan.weekend;
  const groups = useWeekendTools(id);
  const startDraft = useStartDraft(id);
  const close = (): void => actions.open(null);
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
