import { countedPeople } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { Drawer } from '@/components/core';
import { ItemEditor } from '@/components/office/itemEditor/ItemEditor';
import { PeoplePicker } from '@/components/office/fields/PeoplePicker';
import type { BoardActions, BoardState } from '@/hooks/board/useBoardState';
import type { BulkEdits } from '@/hooks/board/useBulkEdits';
import { useViewAs } from '@/hooks/board/useViewAs';
import { addingPeople, itemsInWords, moving, removingPeople, repeating } from '@/lib/board/bulkEdits';
import type { OfficeView } from '@/lib/office/officeView';
import { BoardFilters } from './BoardFilters';
import { DayChoice } from './DayChoice';
import { ItemTools } from './ItemTools';
import { KeyGuide } from './KeyGuide';
import { MoveDrawer } from './MoveDrawer';
import { PersonDrawer } from './PersonDrawer';
import { RepeatDrawer } from './RepeatDrawer';
import { ToolsDrawer } from './ToolsDrawer';

interface Props {
  office: OfficeView;
  state: BoardState;
  actions: BoardActions;
  bulk: BulkEdits;
}

/** Draws whichever drawer is open over the board. */
export function BoardPanels({ office, state, actions, bulk }: Props): ReactElement | null {
  const viewAs = useViewAs(office);
  const { panel } = state;
  if (!panel) return null;

  const { plan, people, partyIds } = office;
  const { apply, busy } = bulk;
  const onClose = (): void => actions.open(null);

  const picker = { people, partyIds, items: plan.items, busy, onClose };
  const leaveToView = (personId: string, withDraft: boolean): void => {
    onClose();
    viewAs(personId, withDraft);
  };

  switch (panel.kind) {
    case 'editor': {
      const { id, initial, original } = panel;
      return (
        <ItemEditor
          key={id}
          {...{ id, initial, original, office, onClose }}
          tools={
            original &&
            ((mayLeave) => (
              <ItemTools
                item={original}
                {...{ office, actions, mayLeave }}
                onDelete={() => bulk.remove([original])}
              />
            ))
          }
        />
      );
    }
    case 'addPeople':
      return (
        <PeoplePicker
          {...picker}
          canAdd
          title={`Add people to ${itemsInWords(panel.items)}`}
          doneLabel="Add them"
          onDone={(ids) => apply(() => addingPeople(panel.items, ids))}
        />
      );
    case 'removePeople': {
      const aboard = new Set(panel.items.flatMap((item) => item.assigneeIds));
      return (
        <PeoplePicker
          {...picker}
          people={people.filter(({ id }) => aboard.has(id))}
          title={`Take people off ${itemsInWords(panel.items)}`}
          doneLabel="Take them off"
          onDone={(ids) => apply(() => removingPeople(panel.items, ids))}
        />
      );
    }
    case 'move':
      return (
        <MoveDrawer
          office={office}
          items={panel.items}
          busy={busy}
          onClose={onClose}
          onMove={(minutes) => apply(() => moving(panel.items, minutes))}
        />
      );
    case 'repeat':
      return (
        <RepeatDrawer
          plan={plan}
          items={panel.items}
          busy={busy}
          onClose={onClose}
          onRepeat={(days, idFor) => apply(() => repeating(panel.items, days, plan.items, idFor))}
        />
      );
    case 'party':
      return (
        <PeoplePicker
          {...picker}
          people={people.filter(({ id }) => !partyIds.has(id))}
          canAdd
          title="Add people to the party"
          doneLabel="Add them"
          onDone={(ids) =>
            apply(() => ({
              summary: `Added ${countedPeople(ids.length)} to the party`,
              operations: ids.map((id) => ({ kind: 'member', id, before: null, after: {} })),
            }))
          }
        />
      );
    case 'person':
      return (
        <PersonDrawer
          personId={panel.personId}
          {...{ office, actions, bulk }}
          onViewAs={(withDraft) => leaveToView(panel.personId, withDraft)}
        />
      );
    case 'viewAs': {
      const withDraft = office.draft.length > 0;
      return (
        <PeoplePicker
          {...picker}
          single
          people={people.filter(({ id }) => partyIds.has(id))}
          title={withDraft ? 'View as, with your draft' : 'View as'}
          onDone={([id]) => id && leaveToView(id, withDraft)}
        />
      );
    }
    case 'filterPeople':
      return (
        <PeoplePicker
          {...picker}
          title="Show only"
          selectedIds={state.filter.personIds}
          onDone={(personIds) => {
            actions.filterBy({ personIds });
            onClose();
          }}
        />
      );
    case 'filterDay':
      return (
        <Drawer open small title="Show one day" onClose={onClose}>
          <DayChoice
            plan={plan}
            day={state.filter.day}
            onChange={(day) => {
              actions.filterBy({ day });
              onClose();
            }}
          />
        </Drawer>
      );
    case 'filters':
      return <BoardFilters {...{ office, state, actions }} />;
    case 'tools':
      return <ToolsDrawer office={office} actions={actions} />;
    case 'keys':
      return <KeyGuide onClose={onClose} />;
  }
}
