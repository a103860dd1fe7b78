import { countedPeople } from '@crew-travel/contract/text/counts';
import type { ReactElement } from 'react';
import { Drawer } from '@/components/core';
import { ItemEditor } from '@/components/office/itemEditor/ItemEditor';
import { PeoplePicker } from '@/components/office/fields/PeoplePicker';
import type { Board } from '@/hooks/board/useBoard';
import { useViewAs } from '@/hooks/board/useViewAs';
import { addingPeople, itemsInWords, removingPeople } from '@/lib/board/bulkEdits';
import { BoardFilters } from './BoardFilters';
import { DayChoice } from './DayChoice';
import { ItemTools } from './ItemTools';
import { KeyGuide } from './KeyGuide';
import { MoveDrawer } from './MoveDrawer';
import { PersonDrawer } from './PersonDrawer';
import { RepeatDrawer } from './RepeatDrawer';
import { ToolsDrawer } from './ToolsDrawer';

/** Draws whichever drawer is open over the board. */
export function BoardPanels({ board }: { board: Board }): ReactElement | null {
  const { office, panel, filter, actions, apply, busy, close: onClose } = board;
  const viewAs = useViewAs(office);
  if (!panel) return null;

  const { plan, people, partyIds } = office;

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
          tools={original && ((mayLeave) => <ItemTools item={original} board={board} mayLeave={mayLeave} />)}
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
      return <MoveDrawer board={board} items={panel.items} />;
    case 'repeat':
      return <RepeatDrawer board={board} items={panel.items} />;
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
          board={board}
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
          selectedIds={filter.personIds}
          onDone={(personIds) => {
            actions.filterBy({ personIds });
            onClose();
          }}
        />
      );
    case 'filterDay':
      return (
        <Drawer open small title="Show one day" onClose={onClose}>
          <DayChoice board={board} onChosen={onClose} />
        </Drawer>
      );
    case 'filters':
      return <BoardFilters board={board} />;
    case 'tools':
      return <ToolsDrawer board={board} />;
    case 'keys':
      return <KeyGuide onClose={onClose} />;
  }
}
