import type { TravelDocument } from '@crew-travel/contract/paperwork/documents';
import type { ReactElement } from 'react';
import { SectionHeading } from '@/components/core';
import { CappedRows } from '@/components/core/CappedRows';
import { useFirstScreenful } from '@/hooks/ui/useFirstScreenful';
import { DocumentRow } from './DocumentRow';

interface Props {
  title: string;
  documents: TravelDocument[];
  onOpen: (documentId: string) => void;
}

export function DocumentGroup({ title, documents, onOpen }: Props): ReactElement | null {
  const shown = useFirstScreenful(documents);
  if (documents.length === 0) return null;
  return (
    <>
      <SectionHeading small title={title} />
      <CappedRows
        rows={shown}
        draw={(document) => (
          <DocumentRow key={document.id} document={document} onPress={() => onOpen(document.id)} />
        )}
      />
    </>
  );
}
