import type { HistoryEntry } from '@crew-travel/contract/plan/planChanges';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/core';
import { ReadGate } from '@/components/loading/ReadGate';
import { ReadState } from '@/components/loading/ReadState';
import { WeekendBoard } from '@/components/office/board/WeekendBoard';
import { CarsBoard } from '@/components/office/cars/CarsBoard';
import { FindingList } from '@/components/office/checks/FindingList';
import { PlanFrame } from '@/components/office/drafts/PlanFrame';
import { FlightFindings } from '@/components/office/flights/FlightFindings';
import { FlightRemedies } from '@/components/office/flights/FlightRemedies';
import { FlightSummary } from '@/components/office/flights/FlightSummary';
import { StatusEditor } from '@/components/office/flights/StatusEditor';
import { PrintChoices } from '@/components/office/handouts/PrintChoices';
import { ChangeDrawer } from '@/components/office/history/ChangeDrawer';
import { HistoryPage } from '@/components/office/history/HistoryPage';
import { WeekendEditor } from '@/components/office/home/WeekendEditor';
import { ExportChoices } from '@/components/office/imports/ExportChoices';
import { RebookForm } from '@/components/office/mending/RebookForm';
import { DocumentForm } from '@/components/office/paperwork/DocumentForm';
import { DocumentTable } from '@/components/office/paperwork/DocumentTable';
import { HolderList } from '@/components/office/planHolders/HolderList';
import { RoomingBoardView } from '@/components/office/rooms/RoomingBoardView';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { MainAction } from '@/components/office/tables/MainAction';
import { CopyForm } from '@/components/office/weekendTools/CopyForm';
import { SwapForm } from '@/components/office/weekendTools/SwapForm';
import { useFindings, usePlanHolders } from '@/hooks/api/useChecks';
import { useWeekendDocuments } from '@/hooks/api/useDocuments';
import { useOfficePlan } from '@/hooks/api/usePlan';
import { useSharingMarks } from '@/hooks/api/useRooms';
import type { BoardLink } from '@/hooks/board/useBoardLink';
import type { RoomingLink } from '@/hooks/rooms/useRoomingLink';

type Props<Link = unknown> = StaticScreenProps<{ weekendId: string } & Link>;

export function OfficeBoardScreen({ route }: Props<BoardLink>): ReactElement {
  const { weekendId, ...link } = route.params;
  const { office } = useOfficePlan(weekendId);
  if (office) return <WeekendBoard key={weekendId} office={office} link={link} />;
  return <PlanFrame weekendId={weekendId} width="desk" title="Weekend board" />;
}

export function OfficeRoomsScreen({ route }: Props<RoomingLink>): ReactElement {
  const { weekendId, ...link } = route.params;
  const { office } = useOfficePlan(weekendId);
  const marks = useSharingMarks();
  if (office && marks.data)
    return <RoomingBoardView key={weekendId} office={office} marks={marks.data} link={link} />;
  return (
    <PlanFrame weekendId={weekendId} width="desk" title="Rooms">
      {() => <ReadState reads={[marks]} />}
    </PlanFrame>
  );
}

export function OfficeCarsScreen({ route }: Props): ReactElement {
  const { weekendId } = route.params;
  const { office } = useOfficePlan(weekendId);
  if (office) return <CarsBoard key={weekendId} office={office} />;
  return <PlanFrame weekendId={weekendId} width="desk" title="Cars" />;
}

export function OfficeDocumentsScreen({ route }: Props): ReactElement {
  const { weekendId } = route.params;
  const read = useWeekendDocuments(weekendId);
  const [adding, setAdding] = useState(false);
  return (
    <PlanFrame
      {...DESK_FRAME}
      weekendId={weekendId}
      title="Travel documents"
      actions={<MainAction icon="add" label="New document" onPress={() => setAdding(true)} />}
    >
      {(office) => (
        <>
          <ReadGate read={read}>
            {(documents) => <DocumentTable office={office} documents={documents} />}
          </ReadGate>
          {adding && (
            <DocumentForm weekendId={weekendId} items={office.live.items} onClose={() => setAdding(false)} />
          )}
        </>
      )}
    </PlanFrame>
  );
}

export function OfficeCheckScreen({ route }: Props): ReactElement {
  const { weekendId } = route.params;
  const check = useFindings(weekendId);
  return (
    <PlanFrame {...DESK_FRAME} weekendId={weekendId} title="Plan check">
      {(office) => (
        <ReadGate read={check}>{(findings) => <FindingList office={office} findings={findings} />}</ReadGate>
      )}
    </PlanFrame>
  );
}

export function OfficeReceiptsScreen({ route }: Props): ReactElement {
  const { weekendId } = route.params;
  const read = usePlanHolders(weekendId);
  return (
    <PlanFrame {...DESK_FRAME} weekendId={weekendId} title="Who has the plan">
      {(office) => (
        <ReadGate read={read}>{(holders) => <HolderList office={office} holders={holders} />}</ReadGate>
      )}
    </PlanFrame>
  );
}

export function OfficeHistoryScreen({ route }: Props): ReactElement {
  const [opened, setOpened] = useState<HistoryEntry | null>(null);
  return (
    <PlanFrame weekendId={route.params.weekendId} title="Plan history" width="desk">
      {(office) => (
        <>
          <HistoryPage office={office} onOpen={setOpened} />
          {opened && <ChangeDrawer office={office} entry={opened} onClose={() => setOpened(null)} />}
        </>
      )}
    </PlanFrame>
  );
}

export function OfficeExportScreen({ route }: Props): ReactElement {
  return (
    <PlanFrame weekendId={route.params.weekendId} title="Export sheets" width="desk">
      {(office) => <ExportChoices office={office} />}
    </PlanFrame>
  );
}

export function OfficePrintScreen({ route }: Props): ReactElement {
  return (
    <PlanFrame weekendId={route.params.weekendId} title="Print pages" width="desk">
      {(office) => <PrintChoices office={office} />}
    </PlanFrame>
  );
}

export function OfficeSwapScreen({
  route,
}: Props<{ personId?: string; substituteId?: string }>): ReactElement {
  const { weekendId, personId: leaverId, substituteId } = route.params;
  return (
    <PlanFrame weekendId={weekendId} title="Swap a person">
      {(office) => <SwapForm office={office} initial={{ leaverId, substituteId }} />}
    </PlanFrame>
  );
}

export function OfficeCopyScreen({ route }: Props): ReactElement {
  return (
    <PlanFrame weekendId={route.params.weekendId} title="Copy this weekend">
      {({ live }) => <CopyForm source={live.weekend} />}
    </PlanFrame>
  );
}

export function OfficeWeekendScreen({ route }: Props): ReactElement {
  const { weekendId } = route.params;
  const { office } = useOfficePlan(weekendId);
  if (office) return <WeekendEditor office={office} />;
  return <PlanFrame weekendId={weekendId} title="Edit weekend" />;
}

export function OfficeFlightStatusScreen({ route }: Props<{ itemId: string }>): ReactElement {
  const { weekendId, itemId } = route.params;
  return (
    <PlanFrame weekendId={weekendId} title="Flight status">
      {(office) => {
        const { live, flightStatusByItem } = office;
        const item = live.items.find(({ id, type }) => id === itemId && type === 'flight');
        return item ? (
          <>
            <FlightSummary item={item} status={flightStatusByItem[itemId]} />
            <FlightRemedies office={office} item={item} />
            <FlightFindings office={office} itemId={itemId} />
            <StatusEditor
              key={itemId}
              weekendId={weekendId}
              item={item}
              status={flightStatusByItem[itemId]}
            />
          </>
        ) : (
          <EmptyState
            icon="airplane"
            title="This flight is not in the live plan"
            message="It has been removed, or is still in a draft. Publish the draft to give it a status."
          />
        );
      }}
    </PlanFrame>
  );
}

export function OfficeRebookScreen({ route }: Props<{ itemId: string }>): ReactElement {
  const { weekendId, itemId } = route.params;
  return (
    <PlanFrame weekendId={weekendId} title="Rebook a flight" width="desk">
      {(office) => {
        const lost = office.plan.items.find(({ id, type }) => id === itemId && type === 'flight');
        return lost ? (
          <RebookForm key={itemId} office={office} lost={lost} />
        ) : (
          <EmptyState
            icon="airplane"
            title="This flight is not in the plan"
            message="It has been removed. Go back to the board."
          />
        );
      }}
    </PlanFrame>
  );
}
