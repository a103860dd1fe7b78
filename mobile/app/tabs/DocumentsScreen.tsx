import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WeekendReadState } from '@/components/acting/WeekendReadState';
import { EmptyState, StatusChip } from '@/components/core';
import { DocumentGroup } from '@/components/documents/DocumentGroup';
import { DocumentDrawer } from '@/components/documents/DocumentDrawer';
import { PassScreen } from '@/components/documents/PassScreen';
import { TabFrame } from '@/components/shell/TabFrame';
import { useDocuments, useDocumentsSaved } from '@/hooks/api/useDocuments';
import { useActing } from '@/hooks/session/useActing';
import { useAppSaved } from '@/hooks/itinerary/useAppSaved';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useScope } from '@/hooks/session/useScope';
import { useWeekendId } from '@/hooks/navigation/useWeekendId';
import { travelPaths } from '@/lib/api/travelPaths';
import { choicesOf, DOCUMENT_CATEGORIES } from '@/lib/paperwork/words';

const SAVED = { tone: 'green', icon: 'checkmark', label: 'Saved on this phone' } as const;
const NOT_SAVED = { tone: 'neutral', icon: 'download', label: 'Not all on this phone yet' } as const;

type Params = { documentId?: string; backTo?: 'Itinerary' } | undefined;

export default function DocumentsScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const navigation = useNavigation();
  const weekendId = useWeekendId();
  const read = useDocuments(useScope(), weekendId);
  const { actingAs, readOnly } = useActing();
  const filesSaved = useDocumentsSaved(weekendId);
  // In a browser the viewer has to be stored too.
  const saved = useAppSaved() && filesSaved;
  const documents = read.data ?? [];
  const opened = documents.find(({ id }) => id === route.params?.documentId);
  const open = (documentId?: string) => navigation.dispatch(CommonActions.setParams({ documentId }));

  function closePass(): void {
    const backTo = route.params?.backTo;
    navigation.dispatch(CommonActions.setParams({ documentId: undefined, backTo: undefined }));
    if (backTo === 'Itinerary') navigation.dispatch(CommonActions.navigate(backTo));
  }

  return (
    <TabFrame {...usePullToRefresh()} title="Travel documents" updatedAt={read.updatedAt}>
      <WeekendReadState read={read} />
      {read.data?.length === 0 && (
        <EmptyState
          icon="ticket"
          title="No documents yet."
          message="Boarding passes and bookings appear here when the travel office adds them."
        />
      )}
      {choicesOf(DOCUMENT_CATEGORIES).map(({ value, plural }) => (
        <DocumentGroup
          key={value}
          title={plural}
          documents={documents.filter(({ category }) => category === value)}
          onOpen={open}
        />
      ))}
      {documents.length > 0 && !readOnly && <StatusChip {...(saved ? SAVED : NOT_SAVED)} />}
      {opened?.category === 'boardingPass' && (
        <PassScreen pass={opened} documents={documents} onChoose={open} onClose={closePass} />
      )}
      {opened && opened.category !== 'boardingPass' && (
        <DocumentDrawer
          key={opened.id}
          document={opened}
          owner={actingAs?.displayName}
          list={travelPaths.documents.own(weekendId)}
          onClose={() => open()}
        />
      )}
    </TabFrame>
  );
}
