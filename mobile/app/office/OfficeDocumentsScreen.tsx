import type { TravelDocument } from '@crew-travel/contract/documents';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActionButton, EmptyState, IconButton } from '@/components/core';
import { DocumentForm } from '@/components/documents/DocumentForm';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { DocumentSheet } from '@/components/documents/DocumentSheet';
import { CappedRows } from '@/components/forms/CappedRows';
import { ReadState } from '@/components/forms/ReadState';
import { PlanFrame } from '@/components/office/PlanFrame';
import { useDocumentDesk } from '@/hooks/api/useDocumentDesk';
import { useOfficeRead } from '@/hooks/api/useOfficeRead';
import { useTeamNames } from '@/hooks/api/useTeamNames';
import { documentPaths } from '@/lib/api/paths/papers';
import { confirmThen } from '@/lib/feedback/confirmThen';
import { DOCUMENT_CATEGORIES } from '@/lib/papers/words';

export default function OfficeDocumentsScreen({
  route,
}: StaticScreenProps<{ weekendId: string }>): ReactElement {
  const { weekendId } = route.params;
  const read = useOfficeRead<TravelDocument[]>(documentPaths.all(weekendId));
  const desk = useDocumentDesk(weekendId);
  const { nameOf } = useTeamNames();
  const [opened, setOpened] = useState<TravelDocument | 'new'>();
  const byPerson = [...(read.data ?? [])].sort((one, other) =>
    nameOf(one.userId).localeCompare(nameOf(other.userId)),
  );
  const close = () => setOpened(undefined);

  const remove = ({ id, title, userId }: TravelDocument) =>
    confirmThen(
      {
        title: `Remove ${title}?`,
        message: `It goes from the phone of ${nameOf(userId)} too.`,
        confirmLabel: 'Remove',
      },
      () => desk.remove(id),
    );

  return (
    <PlanFrame
      weekendId={weekendId}
      title="Travel documents"
      footer={<ActionButton label="New document" onPress={() => setOpened('new')} />}
    >
      {({ plan }) => (
        <>
          <ReadState reads={[read]} />
          {read.data?.length === 0 && (
            <EmptyState
              icon="ticket"
              title="No documents yet."
              message="Upload boarding passes, bookings and confirmations. Each person sees only their own."
            />
          )}
          <CappedRows
            rows={byPerson}
            draw={(document) => (
              <DocumentRow
                key={document.id}
                document={document}
                detail={`${nameOf(document.userId)} · ${DOCUMENT_CATEGORIES[document.category].label}`}
                onPress={() => setOpened(document)}
                actions={
                  <IconButton
                    icon="trash"
                    label={`Remove ${document.title} of ${nameOf(document.userId)}`}
                    onPress={() => void remove(document)}
                  />
                }
              />
            )}
          />
          {opened === 'new' && <DocumentForm weekendId={weekendId} items={plan.items} onClose={close} />}
          {opened && opened !== 'new' && <DocumentSheet document={opened} onClose={close} />}
        </>
      )}
    </PlanFrame>
  );
}
