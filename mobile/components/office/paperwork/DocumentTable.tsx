import type { TravelDocument } from '@crew-travel/contract/paperwork/documents';
import { useMemo, useState, type ReactElement } from 'react';
import { IconButton } from '@/components/core';
import type { Column } from '@/components/office/tables/DeskRow';
import { DeskTable } from '@/components/office/tables/DeskTable';
import { DeskTools } from '@/components/office/tables/DeskTools';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { DocumentDrawer } from '@/components/documents/DocumentDrawer';
import { useDocumentActions } from '@/hooks/api/useDocuments';
import { useSearch } from '@/hooks/ui/useSearch';
import { confirmThen } from '@/lib/feedback/confirmThen';
import type { OfficeView } from '@/lib/office/officeView';
import { DOCUMENT_CATEGORIES } from '@/lib/paperwork/words';

interface Props {
  office: OfficeView;
  documents: TravelDocument[];
}

const categoryOf = ({ category, isWithdrawn }: TravelDocument): string =>
  isWithdrawn ? 'Pass, no longer offered' : DOCUMENT_CATEGORIES[category].label;

export function DocumentTable({ office: { live, people, nameOf }, documents }: Props): ReactElement {
  const actions = useDocumentActions(live.weekend.id);
  const [opened, setOpened] = useState<TravelDocument>();
  const byPerson = useMemo(() => {
    const places = new Map(people.map(({ id }, place) => [id, place]));
    return [...documents].sort(
      (one, other) => (places.get(one.userId) ?? 0) - (places.get(other.userId) ?? 0),
    );
  }, [people, documents]);
  const search = useSearch(byPerson, (document) => [
    nameOf(document.userId),
    document.title,
    categoryOf(document),
    document.bookingRef,
  ]);

  const remove = ({ id, title, userId }: TravelDocument) =>
    confirmThen(
      {
        title: `Remove ${title}?`,
        message: `It goes from the phone of ${nameOf(userId)} too.`,
        confirmLabel: 'Remove',
      },
      () => actions.remove(id),
    );
  const removeButton = (document: TravelDocument): ReactElement => (
    <IconButton
      kind="bare"
      icon="trash"
      label={`Remove ${document.title} of ${nameOf(document.userId)}`}
      onPress={() => void remove(document)}
    />
  );

  const columns: Column<TravelDocument>[] = [
    { title: 'Person', look: 'name', cell: ({ userId }) => nameOf(userId) },
    { title: 'Document', flex: 1.4, cell: ({ title }) => title },
    { title: 'Category', look: 'quiet', cell: categoryOf },
    { title: 'Booking', look: 'code', cell: ({ bookingRef }) => (bookingRef ? `Ref ${bookingRef}` : '') },
  ];

  return (
    <>
      <DeskTable
        search={search}
        keyOf={({ id }) => id}
        columns={columns}
        onOpen={setOpened}
        actions={{ width: 52, of: removeButton }}
        phoneRow={(document) => (
          <DocumentRow
            document={document}
            detail={`${nameOf(document.userId)} · ${categoryOf(document)}`}
            onPress={() => setOpened(document)}
            actions={removeButton(document)}
          />
        )}
        tools={<DeskTools search={search} searchLabel="Person, title or reference" />}
        empty={{
          icon: 'ticket',
          title: 'No documents yet.',
          message: 'Upload boarding passes, bookings and confirmations. Each person sees only their own.',
        }}
      />
      {opened && (
        <DocumentDrawer
          document={opened}
          owner={nameOf(opened.userId)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
